//! Resetting a password with a mailed code.

use std::net::IpAddr;

use chrono::TimeDelta;
use sea_orm::prelude::*;
use sea_orm::sea_query::OnConflict;
use sea_orm::{DatabaseTransaction, ExprTrait, Set};

use super::outbox::enqueue_job;
use super::passwords::replace_password;
use super::rate_limits::{
    LOGIN_BY_EMAIL, RESET_BY_ADDRESS, RESET_CONFIRMATION_BY_EMAIL, RESET_REQUEST_BY_EMAIL,
};
use super::sessions::create_session;
use super::users::{find_user_by_email, run_user_transaction};
use crate::domain::account::{check_password, parse_email};
use crate::entities::outbox_job::Job;
use crate::entities::password_reset::{self, Column};
use crate::error::{ApiError, ApiResult};
use crate::schemas::account::{AuthResponse, PasswordResetConfirmation};
use crate::state::AppState;

pub const RESET_CODE_LIFETIME: TimeDelta = TimeDelta::minutes(30);
const MAX_RESET_ATTEMPTS: i32 = 5;

/// Runs the same queries whether or not the account exists, so that timing does not reveal it.
pub async fn request_password_reset(
    state: &AppState,
    address: IpAddr,
    email: &str,
) -> ApiResult<()> {
    let email = parse_email(email)?;
    RESET_BY_ADDRESS
        .count_address_request(state, address)
        .await?;
    RESET_REQUEST_BY_EMAIL.count_request(state, &email).await?;

    let user = find_user_by_email(&state.database, &email).await?;
    let job = Job::SendPasswordResetCode {
        user_id: user.map(|user| user.id),
    };
    Ok(enqueue_job(&state.database, job, state.now()).await?)
}

/// Returns a new reset code, which replaces any earlier one. Only its hash is stored.
pub async fn create_reset_code(state: &AppState, user_id: Uuid) -> Result<String, DbErr> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    password_reset::Entity::insert(password_reset::ActiveModel {
        user_id: Set(user_id),
        code_hash: Set(hash_reset_code(state, user_id, &code)),
        attempt_count: Set(0),
        expires_at: Set(state.now() + RESET_CODE_LIFETIME),
    })
    .on_conflict(
        OnConflict::column(Column::UserId)
            .update_columns([Column::CodeHash, Column::AttemptCount, Column::ExpiresAt])
            .to_owned(),
    )
    .exec(&state.database)
    .await?;
    Ok(code)
}

/// Sets the new password, revokes every session, and signs in.
pub async fn confirm_password_reset(
    state: &AppState,
    address: IpAddr,
    confirmation: PasswordResetConfirmation,
) -> ApiResult<AuthResponse> {
    let email = parse_email(&confirmation.email)?;
    check_password("new_password", &confirmation.new_password)?;
    RESET_BY_ADDRESS
        .count_address_request(state, address)
        .await?;
    RESET_CONFIRMATION_BY_EMAIL
        .count_request(state, &email)
        .await?;

    let new_hash = state
        .password_hasher
        .hash_password(&confirmation.new_password)
        .await?;
    let user = find_user_by_email(&state.database, &email)
        .await?
        .ok_or(ApiError::InvalidResetCode)?;
    let response = run_user_transaction(state, user.id, async |transaction, user| {
        if !verify_reset_code(state, transaction, user.id, &confirmation.code).await? {
            // An error here would roll the attempt count back.
            return Ok(None);
        }
        let user = replace_password(transaction, user, new_hash, None).await?;
        create_session(state, transaction, user).await.map(Some)
    })
    .await?
    .ok_or(ApiError::InvalidResetCode)?;
    LOGIN_BY_EMAIL.reset_count(state, &email).await?;
    Ok(response)
}

/// Counts an attempt, and returns whether `code` is the user's valid reset code.
async fn verify_reset_code(
    state: &AppState,
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    code: &str,
) -> Result<bool, DbErr> {
    let resets = password_reset::Entity::update_many()
        .col_expr(
            Column::AttemptCount,
            Column::AttemptCount.into_expr().add(1),
        )
        .filter(Column::UserId.eq(user_id))
        .filter(Column::AttemptCount.lt(MAX_RESET_ATTEMPTS))
        .filter(Column::ExpiresAt.gt(state.now()))
        .exec_with_returning(transaction)
        .await?;
    let digits: String = code.split_whitespace().collect();
    let code_hash = hash_reset_code(state, user_id, &digits);
    Ok(resets.iter().any(|reset| reset.code_hash == code_hash))
}

fn hash_reset_code(state: &AppState, user_id: Uuid, code: &str) -> Vec<u8> {
    state
        .signer
        .hash_value("reset_code", &format!("{user_id}:{code}"))
}
