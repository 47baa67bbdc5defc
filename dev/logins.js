const password = "tribunetta";

export const LOGINS = {
  desk: {
    uid: "demo-desk",
    email: "redazione@tribunetta.test",
    displayName: "Marta Bellandi",
    password,
  },
  reporter: {
    uid: "demo-reporter",
    email: "cronista@tribunetta.test",
    displayName: "Dario Ventura",
    password,
  },
  correspondent: {
    uid: "demo-correspondent",
    email: "dirigente@tribunetta.test",
    displayName: "Franco Galli",
    password,
  },
  subscriber: {
    uid: "demo-subscriber",
    email: "abbonato@tribunetta.test",
    displayName: "Sergio Fabbri",
    password,
  },
  reader: {
    uid: "demo-reader",
    email: "lettore@tribunetta.test",
    displayName: "Lucia Parenti",
    password,
  },
};
