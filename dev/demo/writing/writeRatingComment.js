const BY_LOWEST_RATING = [
  [
    7.5,
    [
      "Decide lui: ogni pallone che tocca diventa un pericolo.",
      "Di un'altra categoria, dal primo all'ultimo minuto.",
      "Si prende la squadra sulle spalle.",
    ],
  ],
  [
    6.5,
    [
      "Sempre al posto giusto, senza una sbavatura.",
      "Cresce alla distanza e dà sicurezza ai compagni.",
      "Tanta corsa, e anche qualità.",
    ],
  ],
  [
    6,
    [
      "Fa il suo, senza rubare l'occhio.",
      "Un avvio timido, poi prende le misure.",
      "Ordinato, ma può osare di più.",
    ],
  ],
  [
    1,
    [
      "Giornata storta: arriva sempre un attimo dopo.",
      "Troppi palloni persi.",
      "Non entra mai davvero in partita.",
    ],
  ],
];

/** `turn` picks among the comments that fit the rating. */
export function writeRatingComment(rating, turn) {
  const [, comments] = BY_LOWEST_RATING.find(([lowest]) => rating >= lowest);
  return comments[turn % comments.length];
}
