export interface NamedWalker {
  display_name: string;
  walker_handle: string;
}

/** Only a named walker can be blocked, since a block would link anonymous routes. */
export function isNamedWalker<
  Walker extends Record<keyof NamedWalker, string | null>,
>(walker: Walker): walker is Walker & NamedWalker {
  return walker.display_name !== null && walker.walker_handle !== null;
}
