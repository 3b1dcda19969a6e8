use chrono::TimeDelta;
use sea_orm::prelude::*;
use sea_orm::{QueryOrder, SelectExt, Set};
use tempfile::SpooledTempFile;

use super::archive::ArchiveWriter;
use crate::clients::database::begin_snapshot;
use crate::concurrency::run_blocking;
use crate::entities::data_export::{self, Status};
use crate::entities::outbox_job::Job;
use crate::entities::walk;
use crate::services::community::export::load_community_data;
use crate::services::groups::export::load_group_data;
use crate::services::outbox::enqueue_job;
use crate::services::prayers::list_prayers;
use crate::services::profiles::load_profile;
use crate::services::users::get_user;
use crate::services::walks::{TrackInclusion, load_walk_contents, split_into_batches};
use crate::state::AppState;

const EXPORT_LIFETIME: TimeDelta = TimeDelta::hours(24);
/// Longer than the interval between two runs of [`expire_archives`].
const EXPIRY_LOOKAHEAD: TimeDelta = TimeDelta::minutes(70);

pub async fn build_export(state: &AppState, user_id: Uuid, export_id: Uuid) -> anyhow::Result<()> {
    if let Some(archive) = write_archive(&state.database, user_id, export_id).await? {
        state.storage.upload_archive(export_id, archive).await?;
        finish_export(state, export_id, Status::Ready).await?;
    }
    Ok(())
}

/// Returns `None` as soon as the export is no longer pending. Any change to the user's data
/// replaces the export, so the batches need no common snapshot.
async fn write_archive(
    database: &DatabaseConnection,
    user_id: Uuid,
    export_id: Uuid,
) -> anyhow::Result<Option<SpooledTempFile>> {
    let walks = walk::Entity::find()
        .filter(walk::Column::UserId.eq(user_id))
        .order_by_asc(walk::Column::StartedAt)
        .order_by_asc(walk::Column::LocalId)
        .all(database)
        .await?;
    let mut batches = split_into_batches(&walks).into_iter();
    let mut writer = ArchiveWriter::new();
    while is_pending(database, export_id).await? {
        let Some(batch) = batches.next() else {
            let profile = load_profile(database, get_user(database, user_id).await?).await?;
            let prayers = list_prayers(database, user_id).await?;
            let community = load_community_data(database, user_id).await?;
            let groups = load_group_data(database, user_id).await?;
            let finish = move || writer.finish(&profile, &prayers, &community, &groups);
            return run_blocking(finish).await?.map(Some);
        };
        let walks = load_walk_contents(
            &begin_snapshot(database).await?,
            batch.to_vec(),
            TrackInclusion::Include,
        )
        .await?;
        writer = run_blocking(move || writer.add_walks(&walks)).await??;
    }
    Ok(None)
}

async fn is_pending(database: &DatabaseConnection, export_id: Uuid) -> Result<bool, DbErr> {
    data_export::Entity::find_by_id(export_id)
        .filter(data_export::Column::Status.eq(Status::Pending))
        .exists(database)
        .await
}

/// A failed export expires too, in case one of its attempts stored the archive.
pub async fn finish_export(state: &AppState, export_id: Uuid, status: Status) -> Result<(), DbErr> {
    data_export::Entity::update_many()
        .set(data_export::ActiveModel {
            status: Set(status),
            expires_at: Set(Some(state.now() + EXPORT_LIFETIME)),
            ..Default::default()
        })
        .filter(data_export::Column::Id.eq(export_id))
        .exec(&state.database)
        .await?;
    Ok(())
}

/// Schedules the deletion of each archive that expires soon. It reads the bucket, because a
/// restored database lacks the exports that were made after its backup.
pub async fn expire_archives(state: &AppState) -> anyhow::Result<()> {
    for (export_id, stored_at) in state.storage.list_archives().await? {
        let expires_at = stored_at + EXPORT_LIFETIME;
        if expires_at <= state.now() + EXPIRY_LOOKAHEAD {
            enqueue_job(&state.database, Job::DeleteExport { export_id }, expires_at).await?;
        }
    }
    Ok(())
}
