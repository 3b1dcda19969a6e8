use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp::{self, response::Category};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::PermanentFailure;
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
            .to(Mailbox::new(
                None,
                recipient.parse().context(PermanentFailure)?,
            ))
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(body)?;
        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("the SMTP server did not reply within {SEND_TIMEOUT:?}"))?;
        result.map(drop).map_err(convert_error)
    }
}

/// Drops the text of a rejection, which often quotes the recipient and must not reach the logs.
fn convert_error(error: smtp::Error) -> anyhow::Error {
    let Some(status) = error.status() else {
        return error.into();
    };
    let rejection = anyhow!("the SMTP server replied with status {status}");
    // 53x refuses the credentials and not the mail, which is sent once they are corrected.
    if error.is_permanent() && status.category != Category::Unspecified3 {
        return rejection.context(PermanentFailure);
    }
    rejection
}
