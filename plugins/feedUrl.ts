/**
 * The feed's address. Phones refuse plain http in a release, so a release without an https address
 * would install and then never load anything.
 */
export function checkedFeedUrl(env: Record<string, string | undefined>): string | undefined {
  const url = env.EXPO_PUBLIC_FEED_URL;
  if (env.NODE_ENV === 'production' && !(url?.startsWith('https://') && URL.canParse(url))) {
    throw new Error(
      `A release needs EXPO_PUBLIC_FEED_URL to be an https address. It is ${url || 'not set'}.`,
    );
  }
  return url;
}
