//! Integration tests. Each one has its own database on the PostgreSQL server at `DATABASE_URL`.

mod community;
mod support;
mod walk_changes;
mod walk_conflicts;
mod walk_deletion;
mod walk_scoring;
mod walk_uploads;
