import { createRandom } from "./random.js";

const HORIZON = 190;
const SKIES = [
  ["#5AA9E6", "#DDEFFB"],
  ["#3F6FB5", "#FAD7A8"],
  ["#27336B", "#F2A07B"],
];
const KITS = [
  { shirt: "#D7263D", shorts: "#FFFFFF" },
  { shirt: "#F4F7FB", shorts: "#1B3A8C" },
];
const SKINS = ["#F1C27D", "#E0AC69", "#8D5524"];
const COATS = ["#D7263D", "#F4F7FB", "#1B3A8C", "#F2B134", "#56627A"];

// Each limb is a knee or elbow and then a foot or hand, from a hip at 0,0.
const POSES = [
  { legs: ["22 22 50 20", "-6 30 -14 60"], arms: ["-22 -34 -36 -22", "22 -40 36 -50"] },
  { legs: ["20 22 14 52", "-12 28 -38 36"], arms: ["-18 -30 -8 -14", "20 -28 32 -40"] },
  { legs: ["14 28 24 60", "-12 30 -22 60"], arms: ["-22 -58 -28 -80", "26 -58 34 -80"] },
];

function repeat(count, draw) {
  return Array.from({ length: count }, (unused, index) => draw(index)).join("");
}

function drawPlayer(random, { x, y, scale, side }) {
  const { shirt, shorts } = KITS[side];
  const { legs, arms } = random.pick(POSES);
  const skin = random.pick(SKINS);
  const limbs = (from, ends, color, width, dashes = "none") =>
    ends
      .map(
        (end) =>
          `<path d="M${from}L${end}" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`,
      )
      .join("");
  return `
    <g transform="translate(${x} ${y}) scale(${side ? -scale : scale} ${scale})"
      fill="none" stroke-linecap="round" stroke-linejoin="round">
      <ellipse cy="65" rx="36" ry="5" fill="#000000" opacity="0.2"/>
      ${limbs("0 0", legs, skin, 10)}${limbs("0 0", legs, shirt, 11, "0 42 99")}
      ${limbs("0 0", legs, shorts, 16, "17 99")}
      ${limbs("3 -44", arms, skin, 8)}${limbs("3 -44", arms, shirt, 11, "16 99")}
      <path d="M1 -12L3 -40" stroke="${shirt}" stroke-width="24"/>
      <circle cx="5" cy="-66" r="11" fill="#2B1D14"/><circle cx="7" cy="-63" r="9.5" fill="${skin}"/>
    </g>`;
}

function drawGround(random) {
  const standX = random.between(-60, 200);
  const goalX = standX + random.between(330, 380);
  const fan = (index) =>
    `<circle cx="${standX + random.between(10, 270)}" cy="${143 + (index % 4) * 10}" r="3.5" fill="${random.pick(COATS)}"/>`;
  const stripe = (index) =>
    `<rect y="${HORIZON + index * index * 11}" width="600" height="${3 + index * 11}" fill="#000000" opacity="0.07"/>`;
  return `
    <path d="M0 150Q120 ${random.between(40, 110)} 280 140T600 ${random.between(90, 140)}V200H0Z" fill="#3D5A6C" opacity="0.6"/>
    <rect x="${standX}" y="126" width="280" height="64" fill="#1E2A3F"/>
    <path d="M${standX - 12} 130l12 -16h280l12 16Z" fill="#C9D3E0"/>${repeat(90, fan)}
    <rect y="${HORIZON - 10}" width="600" height="10" fill="#14467A"/>
    <rect y="${HORIZON}" width="600" height="210" fill="#3C9448"/>${repeat(5, stripe)}
    <path d="M${goalX} 206v-46h110v46" fill="#FFFFFF" fill-opacity="0.2" stroke="#FFFFFF" stroke-width="3"/>
    <path d="M0 206H600M${goalX - 90} 206l-90 60H700" fill="none" stroke="#FFFFFF" stroke-width="2" opacity="0.7"/>`;
}

/** A moment of a match as an SVG, 3 by 2. The same seed draws the same moment. */
export function drawScene(seed, width) {
  const random = createRandom(seed * 7919 + 104729);
  const [high, low] = random.pick(SKIES);
  const x = random.between(200, 290);
  const far = (index) =>
    drawPlayer(random, {
      x: random.between(30, 570),
      y: 205 + index * 6,
      scale: 0.4 + index * 0.05,
      side: index % 2,
    });
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 400" width="${width}" height="${width / 1.5}">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="${high}"/><stop offset="1" stop-color="${low}"/>
      </linearGradient>
      <rect width="600" height="${HORIZON}" fill="url(#sky)"/>
      ${drawGround(random)}${repeat(4, far)}
      ${drawPlayer(random, { x: x + random.between(130, 190), y: 240, scale: 1.15, side: 1 })}
      ${drawPlayer(random, { x, y: 250, scale: random.between(14, 20) / 10, side: 0 })}
      <g transform="translate(${x + random.between(80, 115)} ${random.between(200, 350)})">
        <circle r="13" fill="#FFFFFF"/><path d="M0 -6l6 4l-2 7h-8l-2 -7Z" fill="#1E2A3F"/>
      </g>
    </svg>`;
}
