//! Matches the stored walks after an import.

use sea_orm::prelude::*;
use sea_orm::{ExprTrait, JoinType, QueryOrder, QuerySelect};

use crate::entities::outbox_job::Job;
use crate::entities::streets::street_match;
use crate::entities::walk;
use crate::error::ApiError;
use crate::services::outbox::enqueue_job;
use crate::services::streets::import_locks::wait_for_previous_pins;
use crate::services::streets::walk_streets::refresh_street_match;
use crate::state::AppState;

/// Even the longest walks fit into the job timeout this many times.
const BATCH_SIZE: usize = 200;

/// Matches the next batch of walks that predate `import_id`, and enqueues a job for the rest.
pub async fn match_walks(
    state: &AppState,
    import_id: i32,
    after_walk_id: Uuid,
) -> anyhow::Result<()> {
    wait_for_previous_pins(&state.database, import_id).await?;
    let matched_import_id = street_match::Column::ImportId;
    let walks = walk::Entity::find()
        .join_rev(JoinType::LeftJoin, street_match::Relation::Walk.def())
        .filter(walk::Column::Id.gt(after_walk_id))
        .filter(
            matched_import_id
                .is_null()
                .or(matched_import_id.lt(import_id)),
        )
        .order_by_asc(walk::Column::Id)
        .limit(BATCH_SIZE as u64)
        .all(&state.database)
        .await?;
    for walk in &walks {
        match refresh_street_match(state, walk.user_id, walk.local_id).await {
            Ok(_) | Err(ApiError::NotFound | ApiError::WalkDeleted | ApiError::AccountDeleted) => {}
            Err(error) => return Err(error.into()),
        }
    }
    if let Some(last_walk) = walks.get(BATCH_SIZE - 1) {
        let job = Job::MatchWalks {
            import_id,
            after_walk_id: last_walk.id,
        };
        enqueue_job(&state.database, job, state.now()).await?;
    }
    Ok(())
}
