const ROOF = 'M24 30v-3c0-7 5-12 12-12h28c7 0 12 5 12 12v3z';
const BODY = 'M24 32h52l2 24v16a6 6 0 0 1-6 6H28a6 6 0 0 1-6-6V56z';
const WINDSCREEN =
  'M31 36h38a2.5 2.5 0 0 1 2.5 2.3l1.2 14a3 3 0 0 1-2.6 3.2Q50 58 29.9 55.5a3 3 0 0 1-2.6-3.2l1.2-14A2.5 2.5 0 0 1 31 36z';
const ROUTE_SIGN = '<rect x="39" y="20" width="22" height="6" rx="2"/>';
const MIRRORS =
  '<rect x="15.5" y="39" width="5" height="11" rx="2.5"/><rect x="79.5" y="39" width="5" height="11" rx="2.5"/>';
const HEADLAMPS = '<circle cx="32" cy="66.5" r="4"/><circle cx="68" cy="66.5" r="4"/>';
const GRILLE = '<rect x="41" y="64.5" width="18" height="4" rx="2"/>';
const WHEELS =
  '<rect x="27" y="72" width="11" height="14" rx="4"/><rect x="62" y="72" width="11" height="14" rx="4"/>';

/** The front of a green minibus, as SVG elements in a 100 by 100 view box. */
export const COLOR_MARK = `
  <g fill="#17211C">${WHEELS}</g>
  <path d="${ROOF}" fill="#3FC286"/>
  <g fill="#FAF0CF"><path d="${BODY}"/>${MIRRORS}${ROUTE_SIGN}</g>
  <g fill="#17211C"><path d="${WINDSCREEN}"/>${GRILLE}</g>
  <g fill="#F0B323">${HEADLAMPS}</g>`;

/** Android tints themed and notification icons, and reads only their alpha channel. */
export const MONOCHROME_MARK = `
  <mask id="mark">
    <g fill="white"><path d="${ROOF}"/><path d="${BODY}"/>${MIRRORS}${WHEELS}</g>
    <g fill="black"><path d="${WINDSCREEN}"/>${ROUTE_SIGN}${GRILLE}${HEADLAMPS}</g>
  </mask>
  <rect width="100" height="100" fill="white" mask="url(#mark)"/>`;
