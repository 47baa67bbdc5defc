import { TextField } from "../../components/forms/TextField.js";

export function SeasonField(field) {
  return <TextField keyboardType="numbers-and-punctuation" maxLength={7} {...field} />;
}
