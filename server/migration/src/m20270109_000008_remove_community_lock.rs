use sea_orm_migration::prelude::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = concat!(
            include_str!("m20270109_000008_remove_community_lock/locks.sql"),
            include_str!("m20270109_000008_remove_community_lock/leaderboard.sql"),
            include_str!("m20270109_000008_remove_community_lock/coverage.sql"),
        );
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = concat!(
            include_str!("m20270109_000008_remove_community_lock/down.sql"),
            include_str!("m20270109_000002_create_community_tables/coverage.sql"),
            include_str!("m20270109_000002_create_community_tables/leaderboard.sql"),
        );
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }
}
