use chrono::TimeDelta;
use sea_orm::prelude::*;
use sea_orm::{QueryOrder, SelectExt, Set};

use super::archive::{AccountData, create_archive};
use crate::clients::database::begin_snapshot;
use crate::entities::data_export::{self, Status};
use crate::entities::walk;
use crate::services::community::export::load_community_data;
use crate::services::profiles::load_profile;
use crate::services::users::get_user;
use crate::services::walks::{TrackInclusion, load_walk_contents};
use crate::state::AppState;

const EXPORT_LIFETIME: TimeDelta = TimeDelta::hours(24);
const WALKS_PER_QUERY: u64 = 500;

pub async fn build_export(state: &AppState, user_id: Uuid, export_id: Uuid) -> anyhow::Result<()> {
    // A job can be repeated after its export was deleted, and nothing would delete that archive.
    let pending_export = data_export::Entity::find_by_id(export_id)
        .filter(data_export::Column::Status.eq(Status::Pending));
    if !pending_export.exists(&state.database).await? {
        return Ok(());
    }
    let account_data = load_account_data(state, user_id).await?;
    let archive = tokio::task::spawn_blocking(move || create_archive(&account_data)).await??;
    state.storage.upload_archive(export_id, archive).await?;
    Ok(finish_export(state, export_id, Status::Ready).await?)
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

async fn load_account_data(state: &AppState, user_id: Uuid) -> anyhow::Result<AccountData> {
    let snapshot = begin_snapshot(&state.database).await?;
    let user = get_user(&snapshot, user_id).await?;
    let mut pages = walk::Entity::find()
        .filter(walk::Column::UserId.eq(user_id))
        .order_by_asc(walk::Column::StartedAt)
        .order_by_asc(walk::Column::LocalId)
        .paginate(&snapshot, WALKS_PER_QUERY);
    let mut walks = Vec::new();
    while let Some(page) = pages.fetch_and_next().await? {
        walks.extend(load_walk_contents(&snapshot, page, TrackInclusion::Include).await?);
    }
    Ok(AccountData {
        profile: load_profile(&snapshot, user).await?,
        walks,
        community: load_community_data(&snapshot, user_id).await?,
    })
}
