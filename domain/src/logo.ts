/** SVG geometry of the Tonkla mark: a seedling whose stem is a rising price line. */
export const LOGO = {
  viewBox: '0 0 96 96',
  stemPath: 'M12 82 L29 63 L41 73 L58 49 L58 43',
  stemWidth: 7,
  leafPaths: ['M58 46 C56 25 68 13 88 12 C90 33 78 46 58 46 Z', 'M55 46 C39 48 29 39 28 24 C44 22 55 31 55 46 Z'],
};
