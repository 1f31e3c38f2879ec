const MAX_TITLE_LENGTH = 20;

/** The text variant for `name` in a screen's header. */
export const getNameVariant = (name: string) => (name.length > MAX_TITLE_LENGTH ? 'heading' : 'title');
