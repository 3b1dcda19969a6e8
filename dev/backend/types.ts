export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export interface CapturedMail {
  to: string;
  subject: string;
  text: string;
}
