/** A fault that whoever runs the server can put right. The command line prints it as one line. */
export class SetupError extends Error {}
