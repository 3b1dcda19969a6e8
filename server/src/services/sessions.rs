//! Signing in and out.

use std::net::IpAddr;

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, Set, TransactionTrait};

use super::profiles::load_profile;
use super::rate_limits::{LOGIN_BY_ADDRESS, LOGIN_BY_EMAIL};
use super::users::{find_user_by_email, get_user, lock_user};
use crate::domain::account::parse_email;
use crate::entities::{session, user};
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
    LOGIN_BY_EMAIL.count_request(state, &email).await?;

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
    LOGIN_BY_EMAIL.reset_count(state, &email).await?;

    let transaction = state.database.begin().await?;
    // The password may have been reset during the verification.
    if lock_user(&transaction, user.id).await?.password_hash != user.password_hash {
        return Err(ApiError::InvalidCredentials);
    }
    let response = create_session(state, &transaction, user).await?;
    transaction.commit().await?;
    Ok(response)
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
    if session.is_none() {
        // Fails with `AccountDeleted`, which confirms a deletion whose response was lost.
        get_user(&state.database, claims.user_id).await?;
    }
    session.ok_or(ApiError::Unauthorized)
}

pub async fn revoke_session(state: &AppState, session_id: Uuid) -> ApiResult<()> {
    session::Entity::delete_by_id(session_id)
        .exec(&state.database)
        .await?;
    Ok(())
}
