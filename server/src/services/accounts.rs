//! Registration, the profile and account deletion.

use std::net::IpAddr;

use sea_orm::prelude::*;
use sea_orm::sea_query::LockType;
use sea_orm::{DatabaseTransaction, IntoActiveModel, QuerySelect, Set, SqlErr, TransactionTrait};

use super::community::publishing::apply_privacy_settings;
use super::outbox::enqueue_job;
use super::rate_limits::{PROFILE_UPDATE_BY_USER, REGISTRATION_BY_ADDRESS, REGISTRATION_BY_EMAIL};
use super::sessions::create_session;
use crate::domain::account::{check_password, parse_display_name, parse_email};
use crate::domain::privacy_settings::PrivacySettings;
use crate::entities::outbox_job::Job;
use crate::entities::user::{self, RouteVisibility};
use crate::entities::walk;
use crate::error::{ApiError, ApiResult};
use crate::schemas::account::{AuthResponse, Profile, ProfileUpdate, RegisterRequest};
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
        .count_address(state, address)
        .await?;
    REGISTRATION_BY_EMAIL.count_request(state, &email).await?;

    let password_hash = state
        .password_hasher
        .hash_password(&request.password)
        .await?;
    let new_user = user::ActiveModel {
        id: Set(Uuid::new_v4()),
        email: Set(email),
        password_hash: Set(password_hash),
        display_name: Set(display_name),
        route_visibility: Set(RouteVisibility::Private),
        trim_ends: Set(true),
        privacy_version: Set(0),
        created_at: Set(state.now()),
    };
    let transaction = state.database.begin().await?;
    let user = new_user
        .insert(&transaction)
        .await
        .map_err(|error| match error.sql_err() {
            Some(SqlErr::UniqueConstraintViolation(_)) => ApiError::EmailTaken,
            _ => error.into(),
        })?;
    let response = create_session(state, &transaction, user).await?;
    transaction.commit().await?;
    Ok(response)
}

pub async fn get_profile(state: &AppState, user_id: Uuid) -> ApiResult<Profile> {
    let user = get_user(&state.database, user_id).await?;
    Ok(load_profile(&state.database, user).await?)
}

pub async fn update_profile(
    state: &AppState,
    user_id: Uuid,
    update: ProfileUpdate,
) -> ApiResult<Profile> {
    let display_name = update
        .display_name
        .as_deref()
        .map(parse_display_name)
        .transpose()?;
    // Other changes can rebuild all of the user's public routes. Hiding them must always work.
    if update.route_visibility != Some(RouteVisibility::Private) {
        PROFILE_UPDATE_BY_USER.count_request(state, user_id).await?;
    }

    let transaction = state.database.begin().await?;
    let previous_user = lock_user(&transaction, user_id).await?;
    let mut changes = previous_user.clone().into_active_model();
    if let Some(display_name) = display_name {
        changes.display_name = Set(display_name);
    }
    let previous_settings = PrivacySettings {
        route_visibility: previous_user.route_visibility,
        trim_ends: previous_user.trim_ends,
        version: previous_user.privacy_version,
    };
    let settings = previous_settings.apply_update(&update);
    if settings != previous_settings {
        changes.route_visibility = Set(settings.route_visibility);
        changes.trim_ends = Set(settings.trim_ends);
        changes.privacy_version = Set(settings.version);
    }
    let user = changes.update(&transaction).await?;
    apply_privacy_settings(&transaction, &previous_user, &user, state.now()).await?;
    let profile = load_profile(&transaction, user).await?;
    transaction.commit().await?;
    Ok(profile)
}

/// Deletes the user's row. Foreign keys and triggers delete everything that depends on it.
pub async fn delete_account(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let transaction = state.database.begin().await?;
    let email = lock_user(&transaction, user_id).await?.email;
    enqueue_job(
        &transaction,
        Job::SendDeletionConfirmation { email },
        state.now(),
    )
    .await?;
    user::Entity::delete_by_id(user_id)
        .exec(&transaction)
        .await?;
    Ok(transaction.commit().await?)
}

/// Locks the user's row until the transaction ends.
///
/// Every change to a user's walks or profile takes this lock first, which serialises scoring and
/// the change feed for that user. Fails with `AccountDeleted` if the account was just deleted.
pub async fn lock_user(transaction: &DatabaseTransaction, user_id: Uuid) -> ApiResult<user::Model> {
    user::Entity::find_by_id(user_id)
        .lock(LockType::NoKeyUpdate)
        .one(transaction)
        .await?
        .ok_or(ApiError::AccountDeleted)
}

pub async fn get_user(database: &impl ConnectionTrait, user_id: Uuid) -> ApiResult<user::Model> {
    user::Entity::find_by_id(user_id)
        .one(database)
        .await?
        .ok_or(ApiError::AccountDeleted)
}

pub async fn find_user_by_email(
    database: &impl ConnectionTrait,
    email: &str,
) -> Result<Option<user::Model>, DbErr> {
    user::Entity::find()
        .filter(user::Column::Email.eq(email))
        .one(database)
        .await
}

pub async fn load_profile(
    database: &impl ConnectionTrait,
    user: user::Model,
) -> Result<Profile, DbErr> {
    let total_points = walk::Entity::find()
        .select_only()
        .expr(walk::Column::Points.sum())
        .filter(walk::Column::UserId.eq(user.id))
        .into_tuple::<Option<i64>>()
        .one(database)
        .await?;
    Ok(Profile {
        id: user.id,
        email: user.email,
        display_name: user.display_name,
        route_visibility: user.route_visibility,
        trim_ends: user.trim_ends,
        privacy_version: user.privacy_version,
        total_points: total_points.flatten().unwrap_or(0) as i32,
        created_at: user.created_at,
    })
}
