//! Gives a walk's trimmed sections to its groups. Callers hold the user's row lock, and commit soon
//! afterwards, because the members of a group share the lock on its counts.

use std::collections::HashSet;

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, QuerySelect, raw_sql};

use super::access::{MemberKey, list_group_ids};
use crate::concurrency::run_blocking;
use crate::domain::community::trimming::ZoneSet;
use crate::domain::geometry::decode_polyline;
use crate::domain::groups::trimming::TrimmedRoute;
use crate::entities::streets::{street_match, street_section};
use crate::entities::{user, walk};
use crate::error::ApiResult;
use crate::services::community::trimming::{WalkTrimming, find_calling_walks, load_trimmings};
use crate::services::walks::split_into_batches;

/// Removes from `group_ids` each repeat, and each group that the user is not in. A group that
/// `stored_walk` already has stays, because leaving it need not withdraw the walk.
pub async fn filter_group_ids(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    stored_walk: Option<&walk::Model>,
    group_ids: &mut Vec<Uuid>,
) -> Result<(), DbErr> {
    if !group_ids.is_empty() {
        let mut allowed_ids =
            HashSet::<Uuid>::from_iter(list_group_ids(transaction, user_id).await?);
        allowed_ids.extend(stored_walk.iter().flat_map(|walk| &walk.group_ids));
        group_ids.retain(|id| allowed_ids.remove(id));
    }
    Ok(())
}

/// Returns the user's walks that count for a group, and that `recurring_zones` trim.
pub async fn find_retrimmed_walks(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    recurring_zones: &ZoneSet,
) -> ApiResult<Vec<walk::Model>> {
    let walks = walk::Entity::find()
        .filter(walk::Column::UserId.eq(user_id))
        .filter(Expr::cust("cardinality(group_ids) > 0"));
    find_calling_walks(transaction, walks, recurring_zones).await
}

/// Makes the rows of `walks` follow their `group_ids`, street matches and trimming.
pub async fn write_group_walks(
    transaction: &DatabaseTransaction,
    user: &user::Model,
    walks: &[walk::Model],
) -> ApiResult<()> {
    if walks.is_empty() {
        return Ok(());
    }
    let mut counted_walks = walks.to_vec();
    counted_walks.retain(|walk| !walk.group_ids.is_empty());
    counted_walks.sort_by_key(|walk| walk.started_at);
    let mut trimmed_matches = Vec::new();
    for batch in split_into_batches(&counted_walks) {
        for trimming in load_trimmings(transaction, user.id, batch).await? {
            trimmed_matches.extend(trim_street_match(transaction, trimming).await?);
        }
    }

    let walk_ids: Vec<_> = walks.iter().map(|walk| walk.id).collect();
    lock_groups(transaction, walk_ids.clone()).await?;
    let statement = raw_sql!(
        Postgres,
        "DELETE FROM group_walks WHERE walk_id = ANY ({walk_ids})
             AND group_id NOT IN (SELECT unnest(group_ids) FROM walks WHERE id = walk_id)"
    );
    transaction.execute_raw(statement).await?;
    for trimmed_match in trimmed_matches {
        upsert_group_walks(transaction, trimmed_match, user.awaiting_resync).await?;
    }
    Ok(())
}

/// Removes the group from all of the user's walks.
pub(super) async fn withdraw_walks(
    transaction: &DatabaseTransaction,
    key: MemberKey,
) -> Result<(), DbErr> {
    let statement = raw_sql!(
        Postgres,
        "WITH withdrawn AS (
             UPDATE walks SET group_ids = array_remove(group_ids, {key.group_id})
             WHERE user_id = {key.user_id} AND {key.group_id} = ANY (group_ids)
             RETURNING id
         )
         DELETE FROM group_walks WHERE group_id = {key.group_id} AND walk_id IN (TABLE withdrawn)"
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}

/// Returns `None` until the walk is matched, which also writes its rows.
async fn trim_street_match(
    transaction: &DatabaseTransaction,
    WalkTrimming { walk, track, zones }: WalkTrimming,
) -> ApiResult<Option<street_match::Model>> {
    let stored_match = street_match::Entity::find_by_id(walk.id).one(transaction);
    let Some(mut street_match) = stored_match.await? else {
        return Ok(None);
    };
    let sections: Vec<(i32, String)> = street_section::Entity::find()
        .select_only()
        .columns([street_section::Column::Id, street_section::Column::Polyline])
        .filter(street_section::Column::Id.eq_any(std::mem::take(&mut street_match.section_ids)))
        .into_tuple()
        .all(transaction)
        .await?;
    let retain_sections = move || {
        let route = TrimmedRoute::new(&track, zones);
        for (id, polyline) in sections {
            if route.retains_section(&decode_polyline(&polyline)?) {
                street_match.section_ids.push(id);
            }
        }
        anyhow::Ok(Some(street_match))
    };
    Ok(run_blocking(retain_sections).await??)
}

/// Prevents the deletion of the walks' previous and new groups, and locks their counts in one step.
async fn lock_groups(transaction: &DatabaseTransaction, walk_ids: Vec<Uuid>) -> Result<(), DbErr> {
    let statement = raw_sql!(
        Postgres,
        "SELECT lock_section_counts(ARRAY(
             SELECT id FROM groups WHERE id = ANY (ARRAY(
                 SELECT unnest(group_ids) FROM walks WHERE id = ANY ({walk_ids})
                 UNION
                 SELECT group_id FROM group_walks WHERE walk_id = ANY ({walk_ids})
             ))
             FOR KEY SHARE
         ))"
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}

/// A section is added if no walk or manual completion has it yet, or if this walk added it before.
async fn upsert_group_walks(
    transaction: &DatabaseTransaction,
    trimmed: street_match::Model,
    is_hidden: bool,
) -> Result<(), DbErr> {
    let statement = raw_sql!(
        Postgres,
        "INSERT INTO group_walks AS stored
             (walk_id, group_id, walked_on, import_id, is_hidden, section_ids, added_section_ids)
         SELECT walks.id, groups.id, local_date, {trimmed.import_id}, {is_hidden}, {trimmed.section_ids},
             ARRAY(
                 SELECT id FROM street_sections
                 WHERE id = ANY ({trimmed.section_ids}) AND street_id NOT IN (
                     SELECT street_id FROM manual_completions
                     WHERE group_id = groups.id AND completed_on <@ dates
                 )
                 EXCEPT
                 SELECT section_id FROM group_section_counts
                 WHERE group_id = groups.id AND section_id = ANY ({trimmed.section_ids})
             )
         FROM walks JOIN groups ON groups.id = ANY (group_ids)
         WHERE walks.id = {trimmed.walk_id}
         ON CONFLICT (walk_id, group_id) DO UPDATE
         SET import_id = excluded.import_id, section_ids = excluded.section_ids,
             added_section_ids = ARRAY(
                 SELECT unnest(stored.added_section_ids || excluded.added_section_ids)
                 INTERSECT
                 SELECT unnest(excluded.section_ids)
             )"
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}
