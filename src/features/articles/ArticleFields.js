import { TextField } from "../../components/forms/TextField.js";

/** A long text. It grows with what is typed, so that only the page scrolls. */
export function ProseField(props) {
  return <TextField multiline scrollEnabled={false} {...props} />;
}

export function ArticleFields() {
  return (
    <>
      <TextField name="title" label="Titolo" />
      <ProseField
        name="body"
        label="Testo"
        hint="Vai a capo per un nuovo paragrafo. Nome e cognome di un giocatore aprono il suo profilo."
      />
    </>
  );
}
