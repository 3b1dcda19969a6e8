//! Joining by code, which is the only way to find a group.

use std::net::IpAddr;

use sea_orm::prelude::*;
use sea_orm::sea_query::LockType;
use sea_orm::{IntoActiveModel, QuerySelect, QueryTrait, SelectExt, Set};

use super::access::{MemberKey, run_organiser_transaction, select_member, select_members};
use super::members::insert_member;
use super::past_walks::{find_past_walks, include_past_walks};
use super::progress::load_progress;
use crate::clients::database::begin_snapshot;
use crate::domain::groups::join_code::{generate_join_code, parse_join_code};
use crate::domain::groups::{GroupError, MAX_MEMBER_COUNT};
use crate::entities::groups::{group, removal};
use crate::error::{ApiError, ApiResult};
use crate::schemas::groups::{GroupInvitation, JoinRequest};
use crate::services::rate_limits::{JOIN_CODE_BY_ADDRESS, JOIN_CODE_BY_USER};
use crate::services::users::run_user_transaction;
use crate::state::AppState;

pub async fn get_invitation(
    state: &AppState,
    user_id: Uuid,
    address: IpAddr,
    join_code: &str,
) -> ApiResult<GroupInvitation> {
    let invited_group = select_invited_group(state, user_id, address, join_code).await?;
    let snapshot = begin_snapshot(&state.database).await?;
    let group = invited_group
        .one(&snapshot)
        .await?
        .ok_or(ApiError::NotFound)?;
    let member = select_member(MemberKey::new(user_id, group.id));
    let progress = load_progress(state, &snapshot, &group).await?;
    let totals = progress.calculate_totals();
    Ok(GroupInvitation {
        joined_group_id: member.exists(&snapshot).await?.then_some(group.id),
        past_walk_count: find_past_walks(&snapshot, user_id, &group).await?.len() as i32,
        member_count: select_members(group.id).count(&snapshot).await? as i32,
        name: group.name,
        starts_on: group.starts_on,
        ends_on: group.ends_on,
        boundary_polyline: group.boundary_polyline,
        street_count: totals.street_count,
        completed_street_count: totals.completed_street_count,
        geometry: progress.area.geometry.clone(),
        completed_sections: progress.encode_completed_sections(),
        excluded_streets: progress.encode_streets(|street| street.is_excluded),
    })
}

/// A member may repeat the request, also to include past walks.
pub async fn join_group(
    state: &AppState,
    user_id: Uuid,
    address: IpAddr,
    request: JoinRequest,
) -> ApiResult<MemberKey> {
    let invited_group = select_invited_group(state, user_id, address, &request.join_code).await?;
    let key = run_user_transaction(state, user_id, async |transaction, _| {
        let locking_query = invited_group.clone().lock(LockType::NoKeyUpdate);
        locking_query.one(transaction).await?;
        // Only a statement after the lock sees a removal that committed during the wait.
        let group = invited_group
            .one(transaction)
            .await?
            .ok_or(ApiError::NotFound)?;
        let key = MemberKey::new(user_id, group.id);
        if select_member(key).exists(transaction).await? {
            return Ok(key);
        }
        if select_members(group.id).count(transaction).await? >= MAX_MEMBER_COUNT {
            return Err(GroupError::GroupFull.into());
        }
        insert_member(transaction, key, false, state.now()).await?;
        let mut changes = group.into_active_model();
        changes.can_narrow_dates = Set(false);
        changes.update(transaction).await?;
        Ok(key)
    })
    .await?;
    if request.include_past_walks {
        include_past_walks(state, key).await?;
    }
    Ok(key)
}

pub async fn replace_join_code(state: &AppState, key: MemberKey) -> ApiResult<()> {
    run_organiser_transaction(state, key, async |transaction, group| {
        removal::Entity::delete_many()
            .filter(removal::Column::GroupId.eq(group.id))
            .exec(transaction)
            .await?;
        let mut changes = group.into_active_model();
        changes.join_code = Set(generate_join_code());
        changes.update(transaction).await?;
        Ok(())
    })
    .await
}

/// Counts the attempt. The query finds nothing for a user who was removed under that code.
async fn select_invited_group(
    state: &AppState,
    user_id: Uuid,
    address: IpAddr,
    join_code: &str,
) -> ApiResult<Select<group::Entity>> {
    JOIN_CODE_BY_USER.count_request(state, user_id).await?;
    JOIN_CODE_BY_ADDRESS
        .count_address_request(state, address)
        .await?;
    let join_code = parse_join_code(join_code).ok_or(ApiError::NotFound)?;
    let revoked_codes = removal::Entity::find()
        .select_only()
        .column(removal::Column::JoinCode)
        .filter(removal::Column::UserId.eq(user_id));
    Ok(group::Entity::find()
        .filter(group::Column::JoinCode.eq(join_code))
        .filter(group::Column::JoinCode.not_in_subquery(revoked_codes.into_query())))
}
