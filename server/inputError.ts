/** A fault in what the operator gave. The command line prints its message and no stack. */
export class InputError extends Error {}
