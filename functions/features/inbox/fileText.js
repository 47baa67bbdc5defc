import { extractText, getDocumentProxy } from "unpdf";
import { MAX_PDF_PAGES, requireFileSize, requireTextSize } from "../../domain/notices/limits.js";
import { invalidInput, Refusal } from "../../domain/refusal.js";
import { decodeText } from "../imports/textTable.js";

// A scanner may stamp a page's number on it as text.
const MIN_LETTERS_A_PAGE = 12;

function isPdf({ name, bytes }) {
  return bytes.subarray(0, 1024).includes("%PDF-") || /\.pdf$/i.test(name);
}

async function pagesOf({ name, bytes }) {
  let pdf;
  try {
    // Its warnings could quote the text, which no log may hold.
    pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
    if (pdf.numPages > MAX_PDF_PAGES) {
      throw invalidInput(`«${name}» ha ${pdf.numPages} pagine: il massimo è ${MAX_PDF_PAGES}.`);
    }
    return (await extractText(pdf)).text;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const fault =
      error.name === "PasswordException" ? "è protetto da una password" : "è danneggiato";
    throw invalidInput(`«${name}» ${fault}: aprilo, copia il testo e incollalo qui.`);
  } finally {
    await pdf?.destroy();
  }
}

async function textOfPdf(file) {
  const pages = await pagesOf(file);
  const text = pages.join("\n");
  requireTextSize(text.length);
  if (text.replace(/\P{L}/gu, "").length < MIN_LETTERS_A_PAGE * pages.length) {
    throw invalidInput(
      `«${file.name}» è una scansione, senza testo da leggere: serve il PDF originale.`,
    );
  }
  return text;
}

/** The text of a `{ name, bytes }` that is a PDF or plain text. */
export async function textOfFile(file) {
  requireFileSize(file.bytes.length);
  if (isPdf(file)) return textOfPdf(file);
  if (/\.(jpe?g|png|heic|webp)$/i.test(file.name)) {
    throw invalidInput(`«${file.name}» è un'immagine: serve il testo, o il PDF originale.`);
  }
  requireTextSize(file.bytes.length);
  return file.bytes.length > 0 ? decodeText(file.bytes) : "";
}
