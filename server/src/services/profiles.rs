//! The display name, privacy settings and total points of a user.

use sea_orm::prelude::*;
use sea_orm::{IntoActiveModel, QuerySelect, Set};

use super::community::publishing::apply_privacy_settings;
use super::exports::invalidate_export;
use super::groups::restore::apply_resync_to_groups;
use super::rate_limits::PROFILE_UPDATE_BY_USER;
use super::users::{get_user, run_user_transaction};
use crate::domain::names::parse_display_name;
use crate::domain::privacy_settings::PrivacySettings;
use crate::entities::community::leaderboard_row::{self, LeaderboardPeriod};
use crate::entities::user::{self, EmailStatus, RouteVisibility};
use crate::error::ApiResult;
use crate::schemas::account::{Profile, ProfileUpdate};
use crate::state::AppState;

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
    // An update can rebuild all of the user's public routes. A change to Private is never limited.
    if update.route_visibility != Some(RouteVisibility::Private) {
        PROFILE_UPDATE_BY_USER.count_request(state, user_id).await?;
    }

    run_user_transaction(state, user_id, async |transaction, previous_user| {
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
        // A visibility that the user chose after a restore needs no confirmation from a resync.
        if update.route_visibility.is_some() && previous_settings.is_base_of(&update) {
            changes.awaiting_resync = Set(false);
        }
        let user = changes.update(transaction).await?;
        if user != previous_user {
            invalidate_export(transaction, user_id, state.now()).await?;
        }
        apply_privacy_settings(transaction, &previous_user, &user, state.now()).await?;
        apply_resync_to_groups(transaction, &previous_user, &user).await?;
        Ok(load_profile(transaction, user).await?)
    })
    .await
}

pub async fn load_profile(
    database: &impl ConnectionTrait,
    user: user::Model,
) -> Result<Profile, DbErr> {
    let total_points = leaderboard_row::Entity::find()
        .select_only()
        .column(leaderboard_row::Column::Points)
        .filter(leaderboard_row::Column::UserId.eq(user.id))
        .filter(leaderboard_row::Column::Period.eq(LeaderboardPeriod::All))
        .into_tuple()
        .one(database)
        .await?;
    Ok(Profile {
        id: user.id,
        email: user.email,
        email_confirmed: user.email_status == EmailStatus::Confirmed,
        pending_email: user.pending_email,
        display_name: user.display_name,
        route_visibility: user.route_visibility,
        trim_ends: user.trim_ends,
        privacy_version: user.privacy_version,
        sync_generation: user.sync_generation,
        awaiting_resync: user.awaiting_resync,
        total_points: total_points.unwrap_or(0),
        created_at: user.created_at,
    })
}
