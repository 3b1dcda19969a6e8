use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use crate::config::Config;

const SEND_TIMEOUT: Duration = Duration::from_secs(30);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is invalid")?;
        Ok(Self {
            transport: transport.build(),
            sender: config.mail_from.clone(),
        })
    }

    pub async fn send_mail(
        &self,
        recipient: &str,
        subject: &str,
        body: String,
    ) -> anyhow::Result<()> {
        let message = Message::builder()
            .message_id(None)
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient.parse()?))
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(body)?;
        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("the SMTP server did not reply within {SEND_TIMEOUT:?}"))?;
        // The text of a rejection often quotes the recipient, which must not reach the logs.
        result.map(drop).map_err(|error| match error.status() {
            Some(status) => anyhow!("the SMTP server replied with status {status}"),
            None => error.into(),
        })
    }
}
