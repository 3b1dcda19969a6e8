use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use super::bind_loopback;
use super::tcp_proxy::TcpProxy;

#[derive(Clone, Debug, Default)]
pub struct Mail {
    pub recipient: String,
    /// The header and body lines.
    pub lines: Vec<String>,
}

/// An SMTP server that stores what it receives.
pub struct MailServer {
    pub proxy: TcpProxy,
    mails: Arc<Mutex<Vec<Mail>>>,
}

impl MailServer {
    pub async fn start() -> Self {
        let listener = bind_loopback().await;
        let server = Self {
            proxy: TcpProxy::start(listener.local_addr().unwrap().to_string()).await,
            mails: Arc::default(),
        };
        let mails = server.mails.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(receive_mail(stream, mails.clone()));
            }
        });
        server
    }

    pub fn mails(&self) -> Vec<Mail> {
        self.mails.lock().unwrap().clone()
    }
}

async fn receive_mail(stream: TcpStream, mails: Arc<Mutex<Vec<Mail>>>) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut mail = Mail::default();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            mail.recipient = recipient.trim_matches(['<', '>']).to_owned();
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                mail.lines.push(line);
            }
            mails.lock().unwrap().push(std::mem::take(&mut mail));
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}
