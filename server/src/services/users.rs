//! Queries of the `users` table that several services share.

use sea_orm::prelude::*;
use sea_orm::sea_query::LockType;
use sea_orm::{DatabaseTransaction, QuerySelect};

use crate::entities::user;
use crate::error::{ApiError, ApiResult};

/// Locks the user's row until the transaction ends.
///
/// Every change to a user's walks or profile takes this lock first, which serializes scoring and
/// the change feed for that user. Fails with `AccountDeleted` if the account was just deleted.
pub async fn lock_user(transaction: &DatabaseTransaction, user_id: Uuid) -> ApiResult<user::Model> {
    user::Entity::find_by_id(user_id)
        .lock(LockType::NoKeyUpdate)
        .one(transaction)
        .await?
        .ok_or(ApiError::AccountDeleted)
}

pub async fn get_user(database: &impl ConnectionTrait, user_id: Uuid) -> ApiResult<user::Model> {
    user::Entity::find_by_id(user_id)
        .one(database)
        .await?
        .ok_or(ApiError::AccountDeleted)
}

pub async fn find_user_by_email(
    database: &impl ConnectionTrait,
    email: &str,
) -> Result<Option<user::Model>, DbErr> {
    user::Entity::find()
        .filter(user::Column::Email.eq(email))
        .one(database)
        .await
}
