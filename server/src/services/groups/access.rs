//! Finds the caller's membership. A group is `NotFound` to anyone outside it.

use sea_orm::prelude::*;
use sea_orm::sea_query::LockType;
use sea_orm::{DatabaseTransaction, QueryOrder, QuerySelect, QueryTrait};

use crate::domain::groups::GroupError;
use crate::entities::groups::{group, member};
use crate::error::{ApiError, ApiResult};
use crate::services::exports::invalidate_export;
use crate::services::rate_limits::GROUP_WRITE_BY_USER;
use crate::services::users::run_user_transaction;
use crate::state::AppState;

/// A user and the group that their request names. The user need not be a member.
#[derive(Clone, Copy)]
pub struct MemberKey {
    pub user_id: Uuid,
    pub group_id: Uuid,
}

impl MemberKey {
    pub fn new(user_id: Uuid, group_id: Uuid) -> Self {
        Self { user_id, group_id }
    }
}

pub struct Membership {
    pub group: group::Model,
    pub member: member::Model,
}

impl Membership {
    pub fn require_organiser(&self) -> Result<(), GroupError> {
        if self.member.is_organiser {
            Ok(())
        } else {
            Err(GroupError::OrganiserRequired)
        }
    }
}

pub fn select_members(group_id: Uuid) -> Select<member::Entity> {
    member::Entity::find().filter(member::Column::GroupId.eq(group_id))
}

pub fn select_member(key: MemberKey) -> Select<member::Entity> {
    select_members(key.group_id).filter(member::Column::UserId.eq(key.user_id))
}

fn select_group_ids(user_id: Uuid) -> Select<member::Entity> {
    member::Entity::find()
        .select_only()
        .column(member::Column::GroupId)
        .filter(member::Column::UserId.eq(user_id))
}

pub async fn list_group_ids(
    database: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<Vec<Uuid>, DbErr> {
    select_group_ids(user_id).into_tuple().all(database).await
}

pub async fn load_membership(
    transaction: &DatabaseTransaction,
    key: MemberKey,
) -> ApiResult<Membership> {
    let member = select_member(key).one(transaction).await?;
    load_member_group(transaction, member.ok_or(ApiError::NotFound)?).await
}

/// Returns the most recently joined first.
pub async fn list_memberships(
    snapshot: &DatabaseTransaction,
    user_id: Uuid,
) -> ApiResult<Vec<Membership>> {
    let members = member::Entity::find()
        .filter(member::Column::UserId.eq(user_id))
        .order_by_desc(member::Column::JoinSequence)
        .all(snapshot)
        .await?;
    let mut memberships = Vec::new();
    for member in members {
        memberships.push(load_member_group(snapshot, member).await?);
    }
    Ok(memberships)
}

async fn load_member_group(
    transaction: &DatabaseTransaction,
    member: member::Model,
) -> ApiResult<Membership> {
    let group = group::Entity::find_by_id(member.group_id)
        .one(transaction)
        .await?
        .ok_or(ApiError::NotFound)?;
    Ok(Membership { group, member })
}

pub fn select_user_groups(user_id: Uuid) -> Select<group::Entity> {
    group::Entity::find()
        .filter(group::Column::Id.in_subquery(select_group_ids(user_id).into_query()))
}

/// Runs `write` while holding the user's and then the group's row lock, so that neither the
/// membership nor the role can change before the commit.
pub async fn run_member_transaction<T>(
    state: &AppState,
    key: MemberKey,
    write: impl AsyncFnOnce(&DatabaseTransaction, Membership) -> ApiResult<T>,
) -> ApiResult<T> {
    GROUP_WRITE_BY_USER
        .count_request(state, key.user_id)
        .await?;
    run_user_transaction(state, key.user_id, async |transaction, _| {
        select_user_groups(key.user_id)
            .filter(group::Column::Id.eq(key.group_id))
            .lock(LockType::NoKeyUpdate)
            .one(transaction)
            .await?;
        let membership = load_membership(transaction, key).await?;
        invalidate_export(transaction, key.user_id, state.now()).await?;
        write(transaction, membership).await
    })
    .await
}

/// Like [`run_member_transaction`], but fails unless the user is an organiser.
pub async fn run_organiser_transaction<T>(
    state: &AppState,
    key: MemberKey,
    write: impl AsyncFnOnce(&DatabaseTransaction, group::Model) -> ApiResult<T>,
) -> ApiResult<T> {
    run_member_transaction(state, key, async |transaction, membership| {
        membership.require_organiser()?;
        write(transaction, membership.group).await
    })
    .await
}
