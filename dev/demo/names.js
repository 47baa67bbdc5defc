// Every town and club here is invented, and people are made by pairing common names at random.
const listOf = (text) => text.split(",").map((name) => name.trim());

const TOWNS = listOf(`Pratolungo, Castelvento, Rivabella, Montesereno, San Fiorenzo, Portalba,
  Vallombra, Torrechiara, Borgo Sant'Ilario, Fontefredda, Pian dei Gelsi, Roccaverde, Lidomare,
  Campodoro, Serralta, Pontenovo, Collemiele, Acquaviva del Poggio, Selvapiana, Marinalta,
  Villa d'Arno, Poggiolargo, Querceto Ligure, Sassorosso, Trefontane, Belcolle, Oltrefiume,
  Casalbruno, Cimaverde`);

const CLUB_STYLES = listOf(`Atletico %, Real %, % 1921, Virtus %, Polisportiva %, Città di %,
  Pro %, Audace %, Unione Sportiva %, % Calcio, Sporting %`);

export const FIRST_NAMES = listOf(`Alessandro, Andrea, Cristian, Daniele, Davide, Diego, Edoardo,
  Elia, Emanuele, Federico, Filippo, Francesco, Gabriele, Giacomo, Gian Luca, Giovanni, Jacopo,
  Leonardo, Lorenzo, Luca, Manuel, Marco, Matteo, Mattia, Michele, Niccolò, Omar, Pietro, Riccardo,
  Samuele, Simone, Tommaso, Yassin`);

export const LAST_NAMES = listOf(`Amato, Barbieri, Basile, Bellini, Benedetti, Bernardi, Calabrò,
  Caputo, Carbone, Cattaneo, Coppola, D'Amico, D'Alò, De Luca, Di Stefano, Diop, Donati, Farina,
  Ferri, Fiore, Fontana, Galli, Gatti, Gentile, Grasso, Guerra, Hoxha, La Rosa, Leone, Longo,
  Marchetti, Marini, Martinelli, Mazza, Messina, Monti, Morelli, Neri, Orlando, Pagano, Palumbo,
  Parisi, Pellegrini, Piras, Popescu, Riva, Ruggiero, Sala, Sanna, Sartori, Serra, Silvestri,
  Testa, Valentini, Villa, Vitale, Zanetti`);

/** A different club for each number up to 318. */
export function clubNumber(number) {
  const town = TOWNS[number % TOWNS.length];
  return { town, name: CLUB_STYLES[number % CLUB_STYLES.length].replace("%", town) };
}

/** The fields of that club's ground. */
export function groundNumber(number) {
  const { name, town } = clubNumber(number);
  const address = `Via dello Sport ${number + 1}, ${town}`;
  const surface = number % 3 === 0 ? "synthetic" : "grass";
  return { name: `Comunale di ${town}`, address, surface, note: name };
}

export function somePersonName(random) {
  return `${random.pick(FIRST_NAMES)} ${random.pick(LAST_NAMES)}`;
}
