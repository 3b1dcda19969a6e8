//! A claim tells the group that someone will walk a street. It prevents nothing.

use std::collections::HashMap;

use chrono::TimeDelta;
use sea_orm::prelude::*;
use sea_orm::sea_query::OnConflict;
use sea_orm::{DatabaseTransaction, Set};

use super::access::{MemberKey, run_member_transaction};
use super::progress::load_progress;
use crate::domain::groups::progress::Progress;
use crate::domain::groups::{GroupError, MAX_CLAIM_COUNT};
use crate::entities::groups::claim::{ActiveModel, Column, Entity, Model};
use crate::error::ApiResult;
use crate::schemas::groups::StreetClaim;
use crate::state::AppState;

const CLAIM_LIFETIME: TimeDelta = TimeDelta::days(7);

/// The key is a street id.
type Claims = HashMap<i32, Model>;

/// Repeating a claim keeps its expiry.
pub async fn claim_street(
    state: &AppState,
    key: MemberKey,
    street_id: i32,
) -> ApiResult<StreetClaim> {
    run_member_transaction(state, key, async |transaction, membership| {
        let progress = load_progress(state, transaction, &membership.group).await?;
        let name = get_pending_street_name(&progress, street_id)?;
        let claims = load_claims(transaction, key.group_id, state.now()).await?;
        let expires_at = match claims.get(&street_id) {
            Some(claim) if claim.user_id == key.user_id => claim.expires_at,
            Some(_) => return Err(GroupError::StreetClaimed.into()),
            None if list_own_claims(&claims, &progress, key.user_id).len() >= MAX_CLAIM_COUNT => {
                return Err(GroupError::TooManyClaims.into());
            }
            None => state.now() + CLAIM_LIFETIME,
        };
        let claim = ActiveModel {
            group_id: Set(key.group_id),
            street_id: Set(street_id),
            user_id: Set(key.user_id),
            expires_at: Set(expires_at),
        };
        let on_conflict = OnConflict::columns([Column::GroupId, Column::StreetId])
            .update_columns([Column::UserId, Column::ExpiresAt])
            .to_owned();
        Entity::insert(claim)
            .on_conflict(on_conflict)
            .exec_without_returning(transaction)
            .await?;
        Ok(StreetClaim {
            street_id,
            name,
            expires_at,
        })
    })
    .await
}

/// Leaves another member's claim as it is.
pub async fn release_street(state: &AppState, key: MemberKey, street_id: i32) -> ApiResult<()> {
    run_member_transaction(state, key, async |transaction, _| {
        Entity::delete_by_id((key.group_id, street_id))
            .filter(Column::UserId.eq(key.user_id))
            .exec(transaction)
            .await?;
        Ok(())
    })
    .await
}

/// Returns the unexpired claims, including those on streets that are no longer pending.
pub(super) async fn load_claims(
    transaction: &DatabaseTransaction,
    group_id: Uuid,
    now: DateTimeUtc,
) -> Result<Claims, DbErr> {
    let rows = Entity::find()
        .filter(Column::GroupId.eq(group_id))
        .filter(Column::ExpiresAt.gt(now))
        .all(transaction)
        .await?;
    Ok(rows.into_iter().map(|row| (row.street_id, row)).collect())
}

pub(super) fn list_own_claims(
    claims: &Claims,
    progress: &Progress,
    user_id: Uuid,
) -> Vec<StreetClaim> {
    let mut own_claims = Vec::new();
    for pending in progress.list_pending_streets() {
        if let Some(claim) = claims.get(&pending.details.id)
            && claim.user_id == user_id
        {
            own_claims.push(StreetClaim {
                street_id: claim.street_id,
                name: pending.details.name.clone(),
                expires_at: claim.expires_at,
            });
        }
    }
    own_claims.sort_by_key(|claim| claim.expires_at);
    own_claims
}

fn get_pending_street_name(progress: &Progress, street_id: i32) -> Result<String, GroupError> {
    let mut streets = progress.list_included_streets();
    match streets.find(|street| street.details.id == street_id) {
        Some(street) if street.is_pending() => Ok(street.details.name.clone()),
        Some(_) => Err(GroupError::StreetCompleted),
        None => Err(GroupError::StreetNotFound),
    }
}
