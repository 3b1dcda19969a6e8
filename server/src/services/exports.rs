//! Requesting a data export and reading its state. A job builds the archive.

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, Set};

use super::outbox::enqueue_job;
use super::rate_limits::EXPORT_BY_USER;
use super::users::run_user_transaction;
use crate::entities::data_export::{self, Status};
use crate::entities::outbox_job::Job;
use crate::error::ApiResult;
use crate::schemas::account::{DataExport, DataExportStatus};
use crate::state::AppState;

/// Starts a new export, which replaces a finished one. Does nothing while one is pending.
pub async fn request_data_export(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    EXPORT_BY_USER.count_request(state, user_id).await?;

    run_user_transaction(state, user_id, async |transaction, _| {
        if let Some(previous_export) = find_export(transaction, user_id).await? {
            if previous_export.status == Status::Pending {
                return Ok(());
            }
            previous_export.delete(transaction).await?;
        }
        Ok(start_export(transaction, user_id, state.now()).await?)
    })
    .await
}

/// Deletes an export that a change of the user's data has outdated. A pending one starts again.
///
/// The caller must hold the user's row lock.
pub async fn invalidate_export(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    now: DateTimeUtc,
) -> Result<(), DbErr> {
    let Some(export) = find_export(transaction, user_id).await? else {
        return Ok(());
    };
    let was_pending = export.status == Status::Pending;
    export.delete(transaction).await?;
    if was_pending {
        start_export(transaction, user_id, now).await?;
    }
    Ok(())
}

async fn start_export(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    now: DateTimeUtc,
) -> Result<(), DbErr> {
    let export_id = Uuid::new_v4();
    data_export::ActiveModel {
        id: Set(export_id),
        user_id: Set(user_id),
        status: Set(Status::Pending),
        expires_at: Set(None),
    }
    .insert(transaction)
    .await?;
    enqueue_job(transaction, Job::BuildExport { user_id, export_id }, now).await
}

pub async fn get_data_export(state: &AppState, user_id: Uuid) -> ApiResult<DataExport> {
    let Some(export) = find_export(&state.database, user_id).await? else {
        return Ok(DataExport::without_download_url(DataExportStatus::None));
    };
    let remaining_lifetime = export
        .expires_at
        .and_then(|expires_at| (expires_at - state.now()).to_std().ok())
        .filter(|lifetime| !lifetime.is_zero());
    Ok(match (export.status, remaining_lifetime) {
        (Status::Pending, _) => DataExport::without_download_url(DataExportStatus::Pending),
        (_, None) => DataExport::without_download_url(DataExportStatus::None),
        (Status::Failed, Some(_)) => DataExport::without_download_url(DataExportStatus::Failed),
        (Status::Ready, Some(lifetime)) => DataExport {
            status: DataExportStatus::Ready,
            download_url: Some(
                state
                    .storage
                    .create_download_url(export.id, lifetime)
                    .await?,
            ),
            expires_at: export.expires_at,
        },
    })
}

async fn find_export(
    database: &impl ConnectionTrait,
    user_id: Uuid,
) -> Result<Option<data_export::Model>, DbErr> {
    data_export::Entity::find()
        .filter(data_export::Column::UserId.eq(user_id))
        .one(database)
        .await
}
