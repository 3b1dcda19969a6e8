use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use super::tcp_proxy::TcpProxy;
use super::{bind_loopback, wait_until};

#[derive(Clone, Debug, Default)]
pub struct Mail {
    pub recipient: String,
    /// The header and body lines.
    pub lines: Vec<String>,
}

/// An SMTP server that stores what it receives.
pub struct MailServer {
    pub proxy: TcpProxy,
    mailbox: Arc<Mutex<Mailbox>>,
}

#[derive(Default)]
struct Mailbox {
    mails: Vec<Mail>,
    rejection: Option<&'static str>,
}

impl MailServer {
    pub async fn start() -> Self {
        let listener = bind_loopback().await;
        let server = Self {
            proxy: TcpProxy::start(listener.local_addr().unwrap().to_string()).await,
            mailbox: Arc::default(),
        };
        let mailbox = server.mailbox.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(receive_mail(stream, mailbox.clone()));
            }
        });
        server
    }

    pub fn mails(&self) -> Vec<Mail> {
        self.mailbox.lock().unwrap().mails.clone()
    }

    pub async fn wait_for_mail(&self) {
        wait_until("a mail arrives", async || !self.mails().is_empty()).await;
    }

    pub fn reject_recipients(&self, reply: &'static str) {
        self.mailbox.lock().unwrap().rejection = Some(reply);
    }
}

async fn receive_mail(stream: TcpStream, mailbox: Arc<Mutex<Mailbox>>) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut mail = Mail::default();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let mut reply = "250 ok";
        if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            mail.recipient = recipient.trim_matches(['<', '>']).to_owned();
            reply = mailbox.lock().unwrap().rejection.unwrap_or(reply);
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                mail.lines.push(line);
            }
            mailbox
                .lock()
                .unwrap()
                .mails
                .push(std::mem::take(&mut mail));
        }
        writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
    }
    Ok(())
}
