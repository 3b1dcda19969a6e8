//! Members and their roles. When the last organiser goes, a trigger promotes the member who joined
//! first, or deletes the empty group.

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, FromQueryResult, SelectExt, Set, raw_sql};

use super::access::{
    MemberKey, load_membership, run_member_transaction, run_organiser_transaction, select_members,
    select_user_groups,
};
use super::walks::withdraw_walks;
use crate::clients::database::begin_snapshot;
use crate::domain::groups::area::create_sort_key;
use crate::domain::groups::dates::has_ended;
use crate::domain::groups::{GroupError, MAX_CURRENT_GROUP_COUNT, MAX_GROUP_COUNT};
use crate::entities::groups::{claim, manual_completion, member, removal};
use crate::error::{ApiError, ApiResult};
use crate::schemas::groups::GroupMember;
use crate::services::exports::invalidate_export;
use crate::state::AppState;

pub async fn list_members(state: &AppState, key: MemberKey) -> ApiResult<Vec<GroupMember>> {
    let snapshot = begin_snapshot(&state.database).await?;
    load_membership(&snapshot, key).await?.require_organiser()?;
    let statement = raw_sql!(
        Postgres,
        "SELECT group_members.id AS member_id, display_name, is_organiser,
             user_id = {key.user_id} AS is_current_user
         FROM group_members JOIN users ON users.id = user_id
         WHERE group_id = {key.group_id} ORDER BY join_sequence"
    );
    let mut members = GroupMember::find_by_statement(statement)
        .all(&snapshot)
        .await?;
    members
        .sort_by_cached_key(|member| (!member.is_organiser, create_sort_key(&member.display_name)));
    Ok(members)
}

pub async fn set_organiser(
    state: &AppState,
    key: MemberKey,
    member_id: Uuid,
    is_organiser: bool,
) -> ApiResult<()> {
    run_organiser_transaction(state, key, async |transaction, group| {
        member::Entity::update_many()
            .col_expr(member::Column::IsOrganiser, is_organiser.into())
            .filter(member::Column::GroupId.eq(group.id))
            .filter(member::Column::Id.eq(member_id))
            .exec(transaction)
            .await?;
        let organisers = select_members(group.id).filter(member::Column::IsOrganiser.eq(true));
        if organisers.exists(transaction).await? {
            Ok(())
        } else {
            Err(GroupError::LastOrganiser.into())
        }
    })
    .await
}

/// Keeps the member's sections, manual completions and claims: the difference would identify them.
pub async fn remove_member(state: &AppState, key: MemberKey, member_id: Uuid) -> ApiResult<()> {
    run_organiser_transaction(state, key, async |transaction, group| {
        let query = select_members(group.id).filter(member::Column::Id.eq(member_id));
        let Some(member) = query.one(transaction).await? else {
            return Ok(());
        };
        if member.user_id == key.user_id {
            let message = "member_id must not be the caller's";
            return Err(ApiError::invalid_value("member_id", message));
        }
        let removal = removal::ActiveModel {
            group_id: Set(group.id),
            user_id: Set(member.user_id),
            join_code: Set(group.join_code),
        };
        removal.insert(transaction).await?;
        member.delete(transaction).await?;
        Ok(())
    })
    .await
}

pub async fn leave_group(
    state: &AppState,
    key: MemberKey,
    withdraw_streets: bool,
) -> ApiResult<()> {
    run_member_transaction(state, key, async |transaction, membership| {
        if withdraw_streets {
            withdraw_walks(transaction, key).await?;
            manual_completion::Entity::delete_many()
                .filter(manual_completion::Column::GroupId.eq(key.group_id))
                .filter(manual_completion::Column::UserId.eq(key.user_id))
                .exec(transaction)
                .await?;
        }
        claim::Entity::delete_many()
            .filter(claim::Column::GroupId.eq(key.group_id))
            .filter(claim::Column::UserId.eq(key.user_id))
            .exec(transaction)
            .await?;
        membership.member.delete(transaction).await?;
        Ok(())
    })
    .await
}

/// The caller holds the user's row lock.
pub(super) async fn insert_member(
    transaction: &DatabaseTransaction,
    key: MemberKey,
    is_organiser: bool,
    now: DateTimeUtc,
) -> ApiResult<()> {
    let member = member::ActiveModel {
        group_id: Set(key.group_id),
        user_id: Set(key.user_id),
        is_organiser: Set(is_organiser),
        joined_at: Set(now),
        ..Default::default()
    };
    member.insert(transaction).await?;
    invalidate_export(transaction, key.user_id, now).await?;
    check_group_count(transaction, key.user_id, now).await
}

/// Fails if the transaction has put the user in too many groups.
pub(super) async fn check_group_count(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    now: DateTimeUtc,
) -> ApiResult<()> {
    let groups = select_user_groups(user_id).all(transaction).await?;
    let current_count = groups.iter().filter(|group| !has_ended(group, now)).count();
    if current_count > MAX_CURRENT_GROUP_COUNT || groups.len() > MAX_GROUP_COUNT {
        return Err(GroupError::TooManyGroups.into());
    }
    Ok(())
}
