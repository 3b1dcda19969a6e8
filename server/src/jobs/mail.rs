use askama::Template;
use uuid::Uuid;

use crate::config::Config;
use crate::services::password_resets::{RESET_CODE_LIFETIME, create_reset_code};
use crate::services::users::get_user;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "mail/password_reset.txt")]
struct PasswordResetMail<'a> {
    config: &'a Config,
    code: String,
    lifetime_minutes: i64,
}

#[derive(Template)]
#[template(path = "mail/account_deleted.txt")]
struct AccountDeletedMail<'a> {
    config: &'a Config,
}

/// Creates the code here, so that no payload contains it and it cannot expire during an outage.
pub async fn send_password_reset_code(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let user = get_user(&state.database, user_id).await?;
    let mail = PasswordResetMail {
        config: &state.config,
        code: create_reset_code(state, user_id).await?,
        lifetime_minutes: RESET_CODE_LIFETIME.num_minutes(),
    };
    let subject = "Your Turas password reset code";
    state
        .mailer
        .send_mail(&user.email, subject, mail.render()?)
        .await
}

pub async fn send_deletion_confirmation(state: &AppState, email: &str) -> anyhow::Result<()> {
    let mail = AccountDeletedMail {
        config: &state.config,
    };
    let subject = "Your Turas account has been deleted";
    state.mailer.send_mail(email, subject, mail.render()?).await
}
