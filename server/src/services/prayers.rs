//! A user's private prayer list: idempotent writes, and the feed of changes.

use sea_orm::prelude::*;
use sea_orm::sea_query::OnConflict;
use sea_orm::{DatabaseTransaction, IntoActiveModel, NotSet, QueryOrder, QuerySelect};

use super::exports::invalidate_export;
use super::rate_limits::PRAYER_WRITE_BY_USER;
use super::users::run_user_transaction;
use crate::domain::prayer::{MAX_PRAYER_COUNT, apply_prayer_upload, normalize_prayer};
use crate::entities::prayer::{Column, Entity, Model};
use crate::error::{ApiError, ApiResult};
use crate::schemas::prayer::{Prayer, PrayerChanges, PrayerUpload};
use crate::state::AppState;

const MAX_PAGE_CHANGES: usize = 100;

pub async fn upsert_prayer(
    state: &AppState,
    user_id: Uuid,
    id: Uuid,
    upload: PrayerUpload,
) -> ApiResult<Prayer> {
    let upload = normalize_prayer(upload)?;
    PRAYER_WRITE_BY_USER.count_request(state, user_id).await?;

    run_user_transaction(state, user_id, async |transaction, _| {
        let mut row = match Entity::find_by_id((user_id, id)).one(transaction).await? {
            Some(row) if row.text.is_none() => return Err(ApiError::PrayerDeleted),
            Some(row) => row,
            None => {
                if select_prayers(user_id).count(transaction).await? >= MAX_PRAYER_COUNT {
                    return Err(ApiError::PrayerLimitReached);
                }
                Model {
                    user_id,
                    id,
                    created_at: upload.created_at,
                    ..Model::default()
                }
            }
        };
        apply_prayer_upload(&mut row, upload, state.now());
        let row = store_row(state, transaction, row).await?;
        Prayer::from_row(row).ok_or(ApiError::PrayerDeleted)
    })
    .await
}

/// Leaves a tombstone for an unknown `id` too, because its upload may still be in flight.
pub async fn delete_prayer(state: &AppState, user_id: Uuid, id: Uuid) -> ApiResult<()> {
    PRAYER_WRITE_BY_USER.count_request(state, user_id).await?;

    run_user_transaction(state, user_id, async |transaction, _| {
        let tombstone = Model {
            user_id,
            id,
            ..Model::default()
        };
        store_row(state, transaction, tombstone).await?;
        Ok(())
    })
    .await
}

/// Returns the next page of changes after `cursor`, which is a `change_sequence` value.
pub async fn list_prayer_changes(
    database: &DatabaseConnection,
    user_id: Uuid,
    cursor: i64,
) -> Result<PrayerChanges, DbErr> {
    let mut rows = Entity::find()
        .filter(Column::UserId.eq(user_id))
        .filter(Column::ChangeSequence.gt(cursor))
        .order_by_asc(Column::ChangeSequence)
        .limit(MAX_PAGE_CHANGES as u64 + 1)
        .all(database)
        .await?;
    let has_more = rows.len() > MAX_PAGE_CHANGES;
    rows.truncate(MAX_PAGE_CHANGES);
    let tombstones = rows.iter().filter(|row| row.text.is_none());
    Ok(PrayerChanges {
        has_more,
        next_cursor: rows
            .last()
            .map_or(cursor, |row| row.change_sequence)
            .to_string(),
        deleted_ids: tombstones.map(|row| row.id).collect(),
        prayers: rows.into_iter().filter_map(Prayer::from_row).collect(),
    })
}

pub async fn list_prayers(
    database: &DatabaseConnection,
    user_id: Uuid,
) -> Result<Vec<Prayer>, DbErr> {
    let rows = select_prayers(user_id)
        .order_by_asc(Column::SortKey)
        .all(database)
        .await?;
    Ok(rows.into_iter().filter_map(Prayer::from_row).collect())
}

fn select_prayers(user_id: Uuid) -> Select<Entity> {
    Entity::find()
        .filter(Column::UserId.eq(user_id))
        .filter(Column::Text.is_not_null())
}

async fn store_row(
    state: &AppState,
    transaction: &DatabaseTransaction,
    row: Model,
) -> ApiResult<Model> {
    invalidate_export(transaction, row.user_id, state.now()).await?;
    let mut values = row.into_active_model();
    values.change_sequence = NotSet;
    let on_conflict = OnConflict::columns([Column::UserId, Column::Id])
        .update_columns([
            Column::Text,
            Column::SortKey,
            Column::Answer,
            Column::CreatedAt,
            Column::FieldUpdatedAt,
        ])
        .to_owned();
    let insertion = Entity::insert(values).on_conflict(on_conflict);
    Ok(insertion.exec_with_returning(transaction).await?)
}
