/** A problem that whoever runs the server can put right. Its message is shown to them as it is. */
export class OperatorError extends Error {}
