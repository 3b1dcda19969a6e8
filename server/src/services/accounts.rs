//! The creation and deletion of an account.

use std::net::IpAddr;

use sea_orm::prelude::*;
use sea_orm::{Set, TransactionTrait};

use super::emails::{convert_email_conflict, enqueue_email_code};
use super::outbox::enqueue_job;
use super::rate_limits::{REGISTRATION_BY_ADDRESS, REGISTRATION_BY_EMAIL};
use super::sessions::create_session;
use super::sign_in_limits::record_sign_in;
use super::users::run_user_transaction;
use crate::domain::account::{check_password, parse_email};
use crate::domain::names::parse_display_name;
use crate::entities::outbox_job::Job;
use crate::entities::user::{self, EmailStatus, RouteVisibility};
use crate::error::{ApiError, ApiResult};
use crate::schemas::account::{AuthResponse, RegisterRequest};
use crate::state::AppState;

pub async fn register_user(
    state: &AppState,
    address: IpAddr,
    request: RegisterRequest,
) -> ApiResult<AuthResponse> {
    let email = parse_email(&request.email)?;
    check_password("password", &request.password)?;
    let display_name = parse_display_name(&request.display_name)?;
    if !request.accepted_terms {
        return Err(ApiError::invalid_value(
            "accepted_terms",
            "accepted_terms must be true",
        ));
    }
    REGISTRATION_BY_ADDRESS
        .count_address_request(state, address)
        .await?;
    REGISTRATION_BY_EMAIL.count_request(state, &email).await?;

    let password_hash = state
        .password_hasher
        .hash_password(&request.password)
        .await?;
    let new_user = user::ActiveModel {
        id: Set(Uuid::new_v4()),
        email: Set(email.clone()),
        email_status: Set(if request.send_email_code {
            EmailStatus::Unconfirmed
        } else {
            EmailStatus::Unchecked
        }),
        password_hash: Set(password_hash),
        display_name: Set(display_name),
        route_visibility: Set(RouteVisibility::Private),
        trim_ends: Set(true),
        privacy_version: Set(0),
        created_at: Set(state.now()),
        ..Default::default()
    };
    let transaction = state.database.begin().await?;
    let user = new_user
        .insert(&transaction)
        .await
        .map_err(convert_email_conflict)?;
    if request.send_email_code {
        enqueue_email_code(state, &transaction, user.id).await?;
    }
    let response = create_session(state, &transaction, user).await?;
    transaction.commit().await?;
    record_sign_in(state, &email, address).await?;
    Ok(response)
}

/// Deletes the user's row. Foreign keys and triggers delete everything that depends on it.
pub async fn delete_account(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    run_user_transaction(state, user_id, async |transaction, user| {
        enqueue_job(
            transaction,
            Job::SendDeletionConfirmation { email: user.email },
            state.now(),
        )
        .await?;
        user::Entity::delete_by_id(user_id)
            .exec(transaction)
            .await?;
        Ok(())
    })
    .await
}
