//! Recovery after the database was restored from a backup.

use sea_orm::prelude::*;
use sea_orm::sea_query::extension::postgres::PgFunc;
use sea_orm::{IntoActiveModel, Set, TransactionTrait};

use super::community::publishing::apply_privacy_settings;
use super::groups::restore::{apply_resync_to_groups, revoke_group_access};
use super::users::run_user_transaction;
use crate::entities::community::route_shape;
use crate::entities::{data_export, mailed_code, session, user};
use crate::error::ApiResult;
use crate::state::AppState;

/// Hides or revokes whatever its owner may have withdrawn after the backup, and makes phones send
/// their data again. Returns the number of accounts.
pub async fn start_sync_generation(database: &DatabaseConnection) -> Result<u64, DbErr> {
    let transaction = database.begin().await?;
    let updated_users = user::Entity::update_many()
        .col_expr(
            user::Column::SyncGeneration,
            PgFunc::gen_random_uuid().into(),
        )
        .col_expr(user::Column::AwaitingResync, Expr::value(true))
        .exec(&transaction)
        .await?;
    session::Entity::delete_many().exec(&transaction).await?;
    mailed_code::Entity::delete_many()
        .exec(&transaction)
        .await?;
    data_export::Entity::delete_many()
        .exec(&transaction)
        .await?;
    route_shape::Entity::delete_many()
        .exec(&transaction)
        .await?;
    revoke_group_access(&transaction).await?;
    // Moves the change feed past every cursor that a phone received after the backup.
    let sql = "SELECT setval('walk_change_sequence',
        greatest(nextval('walk_change_sequence'), (extract(epoch FROM now()) * 1000)::bigint))";
    transaction.execute_unprepared(sql).await?;
    transaction.commit().await?;
    Ok(updated_users.rows_affected)
}

/// Shows the user's routes, name and group walks again, after a phone has sent what the backup lacked.
pub async fn complete_resync(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    run_user_transaction(state, user_id, async |transaction, previous_user| {
        let mut changes = previous_user.clone().into_active_model();
        changes.awaiting_resync = Set(false);
        let user = changes.update(transaction).await?;
        apply_privacy_settings(transaction, &previous_user, &user, state.now()).await?;
        Ok(apply_resync_to_groups(transaction, &previous_user, &user).await?)
    })
    .await
}
