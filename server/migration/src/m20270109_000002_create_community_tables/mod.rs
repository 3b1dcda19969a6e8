use sea_orm_migration::prelude::*;

/// Written in SQL because the schema builder cannot express triggers, views or GiST indexes.
pub struct Migration;

impl MigrationName for Migration {
    fn name(&self) -> &str {
        "m20270109_000002_create_community_tables"
    }
}

const SCRIPTS: [&str; 7] = [
    include_str!("walkers.sql"),
    include_str!("routes.sql"),
    include_str!("coverage.sql"),
    include_str!("towns.sql"),
    include_str!("leaderboard.sql"),
    include_str!("moderation.sql"),
    include_str!("notifications.sql"),
];

/// From GeoNames, CC BY 4.0.
const TOWNS_CSV: &[u8] = include_bytes!("../../data/ireland-towns.csv");

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        for script in SCRIPTS {
            manager.get_connection().execute_unprepared(script).await?;
        }
        insert_towns(manager).await
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        manager
            .get_connection()
            .execute_unprepared(include_str!("down.sql"))
            .await?;
        Ok(())
    }
}

async fn insert_towns(manager: &SchemaManager<'_>) -> Result<(), DbErr> {
    let mut insert = Query::insert();
    insert
        .into_table("towns")
        .columns(["name", "county", "lat", "lng"]);
    for row in csv::Reader::from_reader(TOWNS_CSV).deserialize::<(String, String, f64, f64)>() {
        let (name, county, lat, lng) = row.map_err(|error| DbErr::Migration(error.to_string()))?;
        insert.values_panic([name.into(), county.into(), lat.into(), lng.into()]);
    }
    manager.execute(insert).await
}
