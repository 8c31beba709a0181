export const asPlainText = (text: string): string => text;
