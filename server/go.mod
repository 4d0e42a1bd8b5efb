module mitthu/server

go 1.26.8
