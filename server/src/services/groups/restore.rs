//! What a restore from a backup does to groups.

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, IntoActiveModel, Set, raw_sql};

use crate::domain::groups::join_code::generate_join_code;
use crate::entities::groups::{group, group_walk, removal};
use crate::entities::user;

/// Revokes every public page and join code, and hides every walk until its owner has synced.
pub async fn revoke_group_access(transaction: &DatabaseTransaction) -> Result<(), DbErr> {
    for group in group::Entity::find().all(transaction).await? {
        group_walk::Entity::update_many()
            .col_expr(group_walk::Column::IsHidden, true.into())
            .filter(group_walk::Column::GroupId.eq(group.id))
            .exec(transaction)
            .await?;
        let mut changes = group.into_active_model();
        changes.join_code = Set(generate_join_code());
        changes.public_page_token = Set(None);
        changes.update(transaction).await?;
    }
    removal::Entity::delete_many().exec(transaction).await?;
    Ok(())
}

/// Counts the user's walks again, if the change from `previous_user` ends the wait for a resync.
pub async fn apply_resync_to_groups(
    transaction: &DatabaseTransaction,
    previous_user: &user::Model,
    user: &user::Model,
) -> Result<(), DbErr> {
    if previous_user.awaiting_resync && !user.awaiting_resync {
        let statement = raw_sql!(
            Postgres,
            "UPDATE group_walks SET is_hidden = false
             WHERE walk_id IN (SELECT id FROM walks WHERE user_id = {user.id})"
        );
        transaction.execute_raw(statement).await?;
    }
    Ok(())
}
