//! A job creates its own code, so that no payload contains one and none expires during an outage.
//! An address may be a stranger's, so no mail holds anything about the user.

use askama::Template;
use uuid::Uuid;

use crate::config::Config;
use crate::entities::mailed_code::Purpose;
use crate::entities::user::EmailStatus;
use crate::services::community::reports::{list_reports_for_reminder, mark_reports_notified};
use crate::services::mailed_codes::{CODE_LIFETIME, create_code};
use crate::services::users::run_user_transaction;
use crate::state::AppState;

#[derive(Template)]
enum Mail {
    #[template(path = "mail/password_reset.txt")]
    PasswordReset { code: String },
    #[template(path = "mail/password_reset_refused.txt")]
    PasswordResetRefused,
    #[template(path = "mail/email_confirmation.txt")]
    EmailConfirmation { code: String },
    #[template(path = "mail/email_changed.txt")]
    EmailChanged,
    #[template(path = "mail/account_deleted.txt")]
    AccountDeleted,
    #[template(path = "mail/report_reminder.txt")]
    ReportReminder { report_count: usize },
}

impl Mail {
    fn subject(&self) -> &'static str {
        match self {
            Self::PasswordReset { .. } => "Your Turas password reset code",
            Self::PasswordResetRefused => "About your Turas password reset",
            Self::EmailConfirmation { .. } => "Confirm your email for Turas",
            Self::EmailChanged => "Your Turas email has been changed",
            Self::AccountDeleted => "Your Turas account has been deleted",
            Self::ReportReminder { .. } => "Turas reports are waiting for review",
        }
    }
}

#[derive(Template)]
#[template(path = "mail/layout.txt")]
struct Layout<'a> {
    config: &'a Config,
    content: &'a Mail,
}

/// An unconfirmed address gets no code, because the code would give its owner the user's walks.
pub async fn send_password_reset_code(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let (recipient, mail) = run_user_transaction(state, user_id, async |transaction, user| {
        if user.email_status == EmailStatus::Unconfirmed {
            return Ok((user.email, Mail::PasswordResetRefused));
        }
        let code = create_code(state, transaction, user_id, Purpose::PasswordReset).await?;
        Ok((user.email, Mail::PasswordReset { code }))
    })
    .await?;
    send_mail(state, &recipient, mail).await
}

pub async fn send_email_confirmation_code(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let delivery = run_user_transaction(state, user_id, async |transaction, user| {
        let Some(recipient) = user.email_to_confirm() else {
            return Ok(None);
        };
        let code = create_code(state, transaction, user_id, Purpose::EmailConfirmation).await?;
        Ok(Some((recipient.to_owned(), code)))
    })
    .await?;
    if let Some((recipient, code)) = delivery {
        send_mail(state, &recipient, Mail::EmailConfirmation { code }).await?;
    }
    Ok(())
}

pub async fn send_email_change_notice(state: &AppState, email: &str) -> anyhow::Result<()> {
    send_mail(state, email, Mail::EmailChanged).await
}

pub async fn send_deletion_confirmation(state: &AppState, email: &str) -> anyhow::Result<()> {
    send_mail(state, email, Mail::AccountDeleted).await
}

pub async fn send_report_reminder(state: &AppState) -> anyhow::Result<()> {
    let report_ids = list_reports_for_reminder(&state.database, state.now()).await?;
    if report_ids.is_empty() {
        return Ok(());
    }
    let mail = Mail::ReportReminder {
        report_count: report_ids.len(),
    };
    send_mail(state, state.config.operator_email.as_ref(), mail).await?;
    Ok(mark_reports_notified(&state.database, report_ids, state.now()).await?)
}

async fn send_mail(state: &AppState, recipient: &str, mail: Mail) -> anyhow::Result<()> {
    let layout = Layout {
        config: &state.config,
        content: &mail,
    };
    let body = layout.render()?;
    state
        .mailer
        .send_mail(recipient, mail.subject(), body)
        .await
}
