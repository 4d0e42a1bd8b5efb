-- +goose Up
CREATE TABLE model_usage (
    model         text   NOT NULL,
    usage_date    date   NOT NULL,
    request_count bigint NOT NULL CHECK (request_count >= 0),
    PRIMARY KEY (model, usage_date)
);

-- +goose Down
DROP TABLE model_usage;
