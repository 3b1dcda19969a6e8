//! Resetting a password with a mailed code.

use std::net::IpAddr;

use super::mailed_codes::redeem_code;
use super::outbox::enqueue_job;
use super::passwords::replace_password;
use super::rate_limits::RESET_BY_ADDRESS;
use super::sessions::create_session;
use super::sign_in_limits::{RESET_CONFIRMATION, RESET_REQUEST, record_sign_in};
use super::users::find_user_by_email;
use crate::domain::account::{check_password, parse_email};
use crate::entities::mailed_code::Purpose;
use crate::entities::outbox_job::Job;
use crate::error::{ApiError, ApiResult};
use crate::schemas::account::{AuthResponse, PasswordResetConfirmation};
use crate::state::AppState;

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
    RESET_REQUEST.count_request(state, &email, address).await?;

    let user = find_user_by_email(&state.database, &email).await?;
    let job = Job::SendPasswordResetCode {
        user_id: user.map(|user| user.id),
    };
    Ok(enqueue_job(&state.database, job, state.now()).await?)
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
    RESET_CONFIRMATION
        .count_request(state, &email, address)
        .await?;

    let new_hash = state
        .password_hasher
        .hash_password(&confirmation.new_password)
        .await?;
    let user = find_user_by_email(&state.database, &email)
        .await?
        .ok_or(ApiError::InvalidResetCode)?;
    let response = redeem_code(
        state,
        user.id,
        Purpose::PasswordReset,
        &confirmation.code,
        async |transaction, user| {
            let user = replace_password(transaction, user, new_hash, None).await?;
            create_session(state, transaction, user).await
        },
    )
    .await?
    .ok_or(ApiError::InvalidResetCode)?;
    record_sign_in(state, &email, address).await?;
    Ok(response)
}
