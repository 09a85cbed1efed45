/** Apple's Product Type Identifiers by class. They are matched exactly, never by prefix. */
export const PRODUCT_TYPES = {
  download: ['1', '1F', '1T', 'F1', '1E', '1EP', '1EU', '1-B', 'F1-B'],
  redownload: ['3', '3F', '3T', 'F3'],
  update: ['7', '7F', '7T', 'F7'],
  purchase: ['IA1', 'IA1-M', 'FI1', 'IA3'],
  subscription: ['IA9', 'IA9-M', 'IAY', 'IAY-M', 'IAC'],
};
