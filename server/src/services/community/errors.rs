use sea_orm::{DbErr, SqlErr};

use crate::error::ApiError;

/// Maps the insertion of a row that references a missing route or user to 404.
pub fn map_missing_reference(error: DbErr) -> ApiError {
    match error.sql_err() {
        Some(SqlErr::ForeignKeyConstraintViolation(_)) => ApiError::NotFound,
        _ => error.into(),
    }
}
