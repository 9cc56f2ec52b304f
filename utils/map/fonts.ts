/** Every text layer names exactly one of these as its `text-font`: the phone has no other. */
export const MAP_FONTS = {
  regular: ['Barlow-Medium'],
  italic: ['Barlow-MediumItalic'],
  bold: ['Barlow-Bold'],
};
