// Letters are strokes on a 10 by 14 grid, since a server may have no fonts.
const LETTERS = {
  A: "M0 14L5 0L10 14M2 9H8",
  B: "M1 7H6A3.5 3.5 0 0 1 6 14H1V0H5A3.5 3.5 0 0 1 5 7",
  E: "M9 0H1V14H9M1 7H8",
  I: "M2 0H8M5 0V14M2 14H8",
  N: "M1 14V0L9 14V0",
  R: "M1 14V0H5A4 4 0 0 1 5 8H1M5 8L9 14",
  T: "M0 0H10M5 0V14",
  U: "M1 0V10A4 4 0 0 0 9 10V0",
};
const LETTER_STEP = 13;
const WORD = [..."TRIBUNETTA"]
  .map(
    (letter, index) =>
      `<path transform="translate(${index * LETTER_STEP})" d="${LETTERS[letter]}"/>`,
  )
  .join("");

const TILE = { width: 170, height: 110 };
const TILES_ACROSS = 2.6;

/** An SVG that covers a picture with our name, readable on both light and dark ground. */
export function watermarkFor({ width, height }) {
  const scale = Math.max(width, height) / (TILE.width * TILES_ACROSS);
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <defs>
        <g id="mark" fill="none" stroke-linecap="round" stroke-linejoin="round">
          <g stroke="black" stroke-width="3.2" opacity="0.16">${WORD}</g>
          <g stroke="white" stroke-width="1.8" opacity="0.5">${WORD}</g>
        </g>
        <pattern id="marks" width="${TILE.width}" height="${TILE.height}"
          patternUnits="userSpaceOnUse" patternTransform="rotate(-24) scale(${scale})">
          <use href="#mark" x="20" y="20"/>
          <use href="#mark" x="-65" y="75"/>
          <use href="#mark" x="105" y="75"/>
        </pattern>
      </defs>
      <rect width="100%" height="100%" fill="url(#marks)"/>
    </svg>`);
}
