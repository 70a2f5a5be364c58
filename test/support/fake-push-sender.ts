/** Records each message. Tokens in `failingTokens` count as failed. */
export function createFakePushSender(failingTokens = []) {
  const messages = [];
  return {
    messages,
    async send(tokens, title, body, source) {
      const deliveredTokens = tokens.filter((token) => !failingTokens.includes(token));
      messages.push(...deliveredTokens.map((token) => ({ token, title, body, source })));
      return { sent: deliveredTokens.length, failed: tokens.length - deliveredTokens.length };
    },
  };
}
