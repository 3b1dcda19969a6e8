/** An expected failure, with the text that explains it to the user. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.userMessage = userMessage;
  }
}
