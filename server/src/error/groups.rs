use axum::http::StatusCode;

use super::ErrorCode;
use crate::domain::groups::GroupError;

pub fn get_status_and_code(error: &GroupError) -> (StatusCode, ErrorCode) {
    const UNPROCESSABLE: StatusCode = StatusCode::UNPROCESSABLE_ENTITY;
    match error {
        GroupError::OrganiserRequired => (StatusCode::FORBIDDEN, ErrorCode::OrganiserRequired),
        GroupError::LastOrganiser => (StatusCode::CONFLICT, ErrorCode::LastOrganiser),
        GroupError::AreaEmpty => (UNPROCESSABLE, ErrorCode::AreaEmpty),
        GroupError::AreaTooLarge => (UNPROCESSABLE, ErrorCode::AreaTooLarge),
        GroupError::DatesNarrowed { .. } => (UNPROCESSABLE, ErrorCode::DatesNarrowed),
        GroupError::GroupFull => (UNPROCESSABLE, ErrorCode::GroupFull),
        GroupError::TooManyGroups => (UNPROCESSABLE, ErrorCode::TooManyGroups),
        GroupError::TooManyClaims => (UNPROCESSABLE, ErrorCode::TooManyClaims),
        GroupError::StreetNotFound => (StatusCode::NOT_FOUND, ErrorCode::StreetNotFound),
        GroupError::StreetClaimed => (StatusCode::CONFLICT, ErrorCode::StreetClaimed),
        GroupError::StreetCompleted => (StatusCode::CONFLICT, ErrorCode::StreetCompleted),
    }
}

pub fn get_field(error: &GroupError) -> Option<&'static str> {
    match error {
        GroupError::AreaEmpty | GroupError::AreaTooLarge => Some("boundary_polyline"),
        GroupError::DatesNarrowed { field } => Some(field),
        _ => None,
    }
}
