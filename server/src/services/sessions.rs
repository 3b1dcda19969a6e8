//! Signing in and out.

use std::net::IpAddr;

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, SelectExt, Set};
use sha2::{Digest, Sha256};

use super::profiles::load_profile;
use super::rate_limits::LOGIN_BY_ADDRESS;
use super::sign_in_limits::{LOGIN, record_sign_in};
use super::users::{find_user_by_email, run_user_transaction};
use crate::domain::account::parse_email;
use crate::entities::{session, user, user_tombstone};
use crate::error::{ApiError, ApiResult};
use crate::schemas::account::{AuthResponse, LoginRequest};
use crate::state::AppState;

pub async fn log_in(
    state: &AppState,
    address: IpAddr,
    request: LoginRequest,
) -> ApiResult<AuthResponse> {
    let email = parse_email(&request.email).map_err(|_| ApiError::InvalidCredentials)?;
    LOGIN_BY_ADDRESS
        .count_address_request(state, address)
        .await?;
    LOGIN.count_request(state, &email, address).await?;

    let hasher = &state.password_hasher;
    let Some(user) = find_user_by_email(&state.database, &email).await? else {
        // Takes as long as a verification, so that the response time does not reveal the account.
        hasher.hash_password(&request.password).await?;
        return Err(ApiError::InvalidCredentials);
    };
    if !hasher
        .verify_password(&request.password, &user.password_hash)
        .await?
    {
        return Err(ApiError::InvalidCredentials);
    }
    record_sign_in(state, &email, address).await?;

    run_user_transaction(state, user.id, async |transaction, locked_user| {
        // The password may have been reset during the verification.
        if locked_user.password_hash != user.password_hash {
            return Err(ApiError::InvalidCredentials);
        }
        create_session(state, transaction, locked_user).await
    })
    .await
}

pub async fn create_session(
    state: &AppState,
    transaction: &DatabaseTransaction,
    user: user::Model,
) -> ApiResult<AuthResponse> {
    let session = session::ActiveModel {
        id: Set(Uuid::new_v4()),
        user_id: Set(user.id),
        created_at: Set(state.now()),
    }
    .insert(transaction)
    .await?;
    Ok(AuthResponse {
        token: state.signer.sign_token(user.id, session.id)?,
        profile: load_profile(transaction, user).await?,
    })
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<session::Model> {
    let claims = state
        .signer
        .verify_token(token)
        .ok_or(ApiError::Unauthorized)?;
    let session = session::Entity::find_by_id(claims.session_id)
        .one(&state.database)
        .await?;
    match session {
        Some(session) => Ok(session),
        None => Err(explain_missing_session(&state.database, claims.user_id).await?),
    }
}

/// A phone clears its data on `AccountDeleted`, so only a tombstone may cause that error.
async fn explain_missing_session(
    database: &DatabaseConnection,
    user_id: Uuid,
) -> Result<ApiError, DbErr> {
    if user::Entity::find_by_id(user_id).exists(database).await? {
        return Ok(ApiError::Unauthorized);
    }
    let tombstone = user_tombstone::Entity::find_by_id(Sha256::digest(user_id).to_vec());
    if tombstone.exists(database).await? {
        return Ok(ApiError::AccountDeleted);
    }
    Ok(ApiError::AccountMissing)
}

/// Fails with [`ApiError::Unauthorized`] if the session was revoked.
pub async fn check_session(database: &DatabaseConnection, session_id: Uuid) -> ApiResult<()> {
    let session = session::Entity::find_by_id(session_id)
        .one(database)
        .await?;
    session.map(drop).ok_or(ApiError::Unauthorized)
}

pub async fn revoke_session(state: &AppState, session_id: Uuid) -> ApiResult<()> {
    session::Entity::delete_by_id(session_id)
        .exec(&state.database)
        .await?;
    Ok(())
}
