/** Matches a command that failed with one line, which holds these words. */
export function aRefusal(words: string) {
  return expect.objectContaining({
    exitCode: 1,
    stderr: expect.stringMatching(`^error: .*${words}.*$`),
  });
}
