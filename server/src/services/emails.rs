//! Confirming and changing an account's email.

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, IntoActiveModel, Set, SqlErr};

use super::exports::invalidate_export;
use super::mailed_codes::{delete_code, redeem_code};
use super::outbox::enqueue_job;
use super::passwords::verify_current_password;
use super::profiles::load_profile;
use super::rate_limits::{EMAIL_CODE_BY_RECIPIENT, EMAIL_CODE_BY_USER};
use super::users::{find_user_by_email, get_user, run_user_transaction};
use crate::domain::account::parse_email;
use crate::entities::mailed_code::Purpose;
use crate::entities::outbox_job::Job;
use crate::entities::user::{self, EmailStatus};
use crate::error::{ApiError, ApiResult};
use crate::schemas::account::{EmailChange, Profile};
use crate::state::AppState;

/// Mails a code to the address that needs confirmation, if there is one.
pub async fn request_email_code(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let user = get_user(&state.database, user_id).await?;
    let Some(recipient) = user.email_to_confirm() else {
        return Ok(());
    };
    count_code_request(state, user_id, recipient).await?;

    run_user_transaction(state, user_id, async |transaction, user| {
        if user.email_status == EmailStatus::Unchecked && user.pending_email.is_none() {
            delete_code(transaction, user_id, Purpose::PasswordReset).await?;
            let mut changes = user.into_active_model();
            changes.email_status = Set(EmailStatus::Unconfirmed);
            changes.update(transaction).await?;
        }
        Ok(enqueue_email_code(state, transaction, user_id).await?)
    })
    .await
}

/// Mails a code to the new address. The account keeps its email until that code is entered.
pub async fn request_email_change(
    state: &AppState,
    user_id: Uuid,
    change: EmailChange,
) -> ApiResult<Profile> {
    let email = parse_email(&change.email)?;
    let password_hash = verify_current_password(state, user_id, &change.current_password).await?;
    if find_user_by_email(&state.database, &email).await?.is_some() {
        return Err(ApiError::EmailTaken);
    }
    count_code_request(state, user_id, &email).await?;

    run_user_transaction(state, user_id, async |transaction, user| {
        if user.password_hash != password_hash {
            return Err(ApiError::WrongPassword);
        }
        enqueue_email_code(state, transaction, user_id).await?;
        set_pending_email(state, transaction, user, Some(email)).await
    })
    .await
}

pub async fn cancel_email_change(state: &AppState, user_id: Uuid) -> ApiResult<Profile> {
    run_user_transaction(state, user_id, async |transaction, user| {
        set_pending_email(state, transaction, user, None).await
    })
    .await
}

/// Succeeds with any `code` when no address needs confirmation, so that a retry is safe.
pub async fn confirm_email(state: &AppState, user_id: Uuid, code: &str) -> ApiResult<Profile> {
    let user = get_user(&state.database, user_id).await?;
    if user.email_to_confirm().is_none() {
        return Ok(load_profile(&state.database, user).await?);
    }
    redeem_code(
        state,
        user_id,
        Purpose::EmailConfirmation,
        code,
        async |transaction, user| apply_confirmation(state, transaction, user).await,
    )
    .await?
    .ok_or_else(|| ApiError::invalid_value("code", "code is incorrect, expired or already used"))
}

async fn apply_confirmation(
    state: &AppState,
    transaction: &DatabaseTransaction,
    user: user::Model,
) -> ApiResult<Profile> {
    let mut changes = user.clone().into_active_model();
    changes.email_status = Set(EmailStatus::Confirmed);
    if let Some(new_email) = user.pending_email {
        changes.email = Set(new_email);
        changes.pending_email = Set(None);
        delete_code(transaction, user.id, Purpose::PasswordReset).await?;
        if user.email_status != EmailStatus::Unconfirmed {
            let job = Job::SendEmailChangeNotice {
                previous_email: user.email,
            };
            enqueue_job(transaction, job, state.now()).await?;
        }
    }
    save_changes(state, transaction, changes).await
}

async fn set_pending_email(
    state: &AppState,
    transaction: &DatabaseTransaction,
    user: user::Model,
    pending_email: Option<String>,
) -> ApiResult<Profile> {
    if user.pending_email != pending_email {
        delete_code(transaction, user.id, Purpose::EmailConfirmation).await?;
    }
    let mut changes = user.into_active_model();
    changes.pending_email = Set(pending_email);
    save_changes(state, transaction, changes).await
}

async fn save_changes(
    state: &AppState,
    transaction: &DatabaseTransaction,
    changes: user::ActiveModel,
) -> ApiResult<Profile> {
    let user = changes
        .update(transaction)
        .await
        .map_err(convert_email_conflict)?;
    invalidate_export(transaction, user.id, state.now()).await?;
    Ok(load_profile(transaction, user).await?)
}

async fn count_code_request(state: &AppState, user_id: Uuid, recipient: &str) -> ApiResult<()> {
    EMAIL_CODE_BY_USER.count_request(state, user_id).await?;
    EMAIL_CODE_BY_RECIPIENT
        .count_request(state, recipient)
        .await
}

pub async fn enqueue_email_code(
    state: &AppState,
    transaction: &DatabaseTransaction,
    user_id: Uuid,
) -> Result<(), DbErr> {
    let job = Job::SendEmailConfirmationCode { user_id };
    enqueue_job(transaction, job, state.now()).await
}

/// Converts the `error` of a write to `users.email`.
pub fn convert_email_conflict(error: DbErr) -> ApiError {
    match error.sql_err() {
        Some(SqlErr::UniqueConstraintViolation(_)) => ApiError::EmailTaken,
        _ => error.into(),
    }
}
