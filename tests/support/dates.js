/** A day as chats and comunicati write it, such as "15/11/2026". */
export const inItalian = (day) => day.split("-").reverse().join("/");
