//! The query parameter that every change feed takes.

use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::{ApiError, ApiResult};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CursorQuery {
    /// The `next_cursor` of the previous response. Absent or empty for the whole history.
    #[serde(default)]
    cursor: String,
}

impl CursorQuery {
    pub fn parse_cursor(&self) -> ApiResult<i64> {
        match self.cursor.as_str() {
            "" => Ok(0),
            cursor => cursor.parse().map_err(|_| {
                ApiError::invalid_value("cursor", "cursor must be a next_cursor value")
            }),
        }
    }
}
