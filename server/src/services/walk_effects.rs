//! Updates what derives from a walk: its streets, points, zones, public route and groups.

use chrono::{DateTime, Utc};
use sea_orm::DatabaseTransaction;

use super::community::publishing::{apply_new_endpoints, apply_sharing};
use super::groups::walks::{find_retrimmed_walks, write_group_walks};
use super::scoring::rescore_walks;
use super::streets::walk_streets::update_street_match;
use crate::domain::walk::Adjustment;
use crate::entities::{user, walk};
use crate::error::ApiResult;

/// `previous` is `None` for a new walk. The steps that take locks of other users come last.
pub async fn apply_walk_change(
    transaction: &DatabaseTransaction,
    user: &user::Model,
    previous: Option<&walk::Model>,
    walk: walk::Model,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let has_new_route = previous.map(Adjustment::from) != Some(Adjustment::from(&walk));
    let mut group_walks = Vec::new();
    if has_new_route {
        update_street_match(transaction, &walk).await?;
        rescore_walks(transaction, user.id, walk.local_date).await?;
        let recurring_zones = apply_new_endpoints(transaction, user, &walk, now).await?;
        group_walks = find_retrimmed_walks(transaction, user.id, &recurring_zones).await?;
    }

    let was_shared = previous.is_some_and(|previous| previous.shared);
    if walk.shared != was_shared || (has_new_route && walk.shared) {
        apply_sharing(transaction, user, &walk, now).await?;
    }

    let previous_group_ids = previous.map_or(&[][..], |previous| &previous.group_ids);
    if walk.group_ids != previous_group_ids || (has_new_route && !walk.group_ids.is_empty()) {
        group_walks.retain(|other| other.id != walk.id);
        group_walks.push(walk);
    }
    write_group_walks(transaction, user, &group_walks).await
}
