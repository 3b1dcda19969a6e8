//! Creating, editing and deleting a group.

use sea_orm::prelude::*;
use sea_orm::{IntoActiveModel, SelectExt, Set, SqlErr};

use super::access::{MemberKey, run_organiser_transaction, select_member};
use super::areas::find_valid_sections;
use super::members::{check_group_count, insert_member};
use super::past_walks::include_past_walks;
use crate::domain::groups::dates::{DEFAULT_TIME_ZONE, DateRange, get_current_date, has_ended};
use crate::domain::groups::join_code::generate_join_code;
use crate::domain::groups::parse_group_name;
use crate::entities::groups::{claim, group};
use crate::error::{ApiError, ApiResult};
use crate::schemas::groups::{GroupCreation, GroupUpdate};
use crate::services::rate_limits::GROUP_EDIT_BY_USER;
use crate::services::users::run_user_transaction;
use crate::state::AppState;

pub async fn create_group(
    state: &AppState,
    user_id: Uuid,
    request: GroupCreation,
) -> ApiResult<MemberKey> {
    let name = parse_group_name(&request.name)?;
    let dates = DateRange::new(request.starts_on, request.ends_on)?;
    GROUP_EDIT_BY_USER.count_request(state, user_id).await?;
    find_valid_sections(&state.database, &request.boundary_polyline).await?;

    let key = MemberKey::new(user_id, request.id.unwrap_or_else(Uuid::new_v4));
    let group = group::ActiveModel {
        id: Set(key.group_id),
        name: Set(name),
        boundary_polyline: Set(request.boundary_polyline),
        starts_on: Set(dates.starts_on),
        ends_on: Set(dates.ends_on),
        time_zone: Set(request.time_zone.unwrap_or(DEFAULT_TIME_ZONE).to_string()),
        join_code: Set(generate_join_code()),
        ..Default::default()
    };
    run_user_transaction(state, user_id, async |transaction, _| {
        if select_member(key).exists(transaction).await? {
            return Ok(());
        }
        group
            .insert(transaction)
            .await
            .map_err(convert_id_conflict)?;
        insert_member(transaction, key, true, state.now()).await
    })
    .await?;
    if request.include_past_walks {
        include_past_walks(state, key).await?;
    }
    Ok(key)
}

fn convert_id_conflict(error: DbErr) -> ApiError {
    match error.sql_err() {
        Some(SqlErr::UniqueConstraintViolation(_)) => {
            ApiError::invalid_value("id", "id must not belong to another group")
        }
        _ => error.into(),
    }
}

pub async fn update_group(state: &AppState, key: MemberKey, update: GroupUpdate) -> ApiResult<()> {
    GROUP_EDIT_BY_USER.count_request(state, key.user_id).await?;
    run_organiser_transaction(state, key, async |transaction, group| {
        let now = state.now();
        let mut changes = group.clone().into_active_model();
        if let Some(name) = update.name {
            changes.name = Set(parse_group_name(&name)?);
        }
        if let Some(boundary_polyline) = update.boundary_polyline {
            find_valid_sections(transaction, &boundary_polyline).await?;
            changes.boundary_polyline = Set(boundary_polyline);
        }
        let dates = DateRange::new(
            update.starts_on.unwrap_or(group.starts_on),
            update.ends_on.unwrap_or(group.ends_on),
        )?;
        let today = get_current_date(&group, now);
        if !group.can_narrow_dates {
            dates.check_narrowing(DateRange::from(&group), today)?;
        }
        changes.starts_on = Set(dates.starts_on);
        changes.ends_on = Set(dates.ends_on);
        let updated_group = changes.update(transaction).await?;

        if has_ended(&group, now) && !has_ended(&updated_group, now) {
            check_group_count(transaction, key.user_id, now).await?;
        }
        // A restart would otherwise revive the claims that ended when their streets were completed.
        if group.starts_on < dates.starts_on && group.starts_on <= today {
            claim::Entity::delete_many()
                .filter(claim::Column::GroupId.eq(group.id))
                .exec(transaction)
                .await?;
        }
        Ok(())
    })
    .await
}

pub async fn delete_group(state: &AppState, key: MemberKey) -> ApiResult<()> {
    run_organiser_transaction(state, key, async |transaction, group| {
        group.delete(transaction).await?;
        Ok(())
    })
    .await
}
