import sharp from 'sharp';

const draw = (width, height, shapes) =>
  sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`))
    .jpeg()
    .toBuffer();

export const portrait = () =>
  draw(
    400,
    400,
    `<rect width="400" height="400" fill="#fde3cf"/>
     <ellipse cx="200" cy="420" rx="160" ry="150" fill="#2f6f73"/>
     <ellipse cx="200" cy="190" rx="105" ry="120" fill="#3f8f8f"/>
     <ellipse cx="200" cy="190" rx="68" ry="80" fill="#e9b48f"/>
     <circle cx="174" cy="180" r="7"/><circle cx="226" cy="180" r="7"/>
     <path d="M174 220q26 24 52 0" fill="none" stroke="#7a3b2e" stroke-width="6"/>`,
  );

export const house = () =>
  draw(
    400,
    400,
    `<rect width="400" height="400" fill="#d6ecfa"/><circle cx="320" cy="80" r="40" fill="#ffc94d"/>
     <rect y="310" width="400" height="90" fill="#7cc48a"/>
     <rect x="110" y="190" width="180" height="130" fill="#fff6e8"/>
     <path d="M85 195l115-100 115 100z" fill="#e8734a"/>
     <rect x="178" y="245" width="44" height="75" rx="8" fill="#2f4b7c"/>`,
  );

export const blockTower = () =>
  draw(
    720,
    1280,
    `<rect width="720" height="1280" fill="#fff1dc"/>
     <rect y="960" width="720" height="320" fill="#e2b98b"/>
     <rect x="150" y="770" width="200" height="200" rx="20" fill="#e8734a"/>
     <rect x="370" y="770" width="200" height="200" rx="20" fill="#3f8f8f"/>
     <rect x="260" y="560" width="200" height="200" rx="20" fill="#ffc94d"/>
     <path d="M240 550l120-180 120 180z" fill="#2f4b7c"/>`,
  );
